import { existsSync } from 'node:fs';
import path from 'node:path';
import { fromMonthNumber, toMonthNumber } from '@apt/contract/dates';
import { isoMonth } from '@apt/contract/fields';
import { groupDigits } from '@apt/contract/money';
import { Presets, SingleBar } from 'cli-progress';
import { z } from 'zod';
import type { HorizonAccuracy } from '../../domain/forecast/backtest';
import { USUAL_ORIGIN_MONTH } from '../../domain/forecast/outlook';
import { parseOrRefuse, Refusal } from '../../domain/refusal';
import { DATABASE_IN_USE } from '../../infrastructure/database/folderLock';
import { fromWorkingFolder, readSettings } from '../../infrastructure/settings';
import { backtestForecasts } from '../../usecase/forecast/backtestForecasts';
import { backtestPrices, type Progress } from '../../usecase/market/backtestPrices';
import { compareWithOfficialIndex } from '../../usecase/market/officialIndex';
import { openServices, type Services } from '../../usecase/services';

const month = isoMonth.transform(toMonthNumber).optional();
const backtestOptions = z.object({
  from: month,
  to: month,
  originMonth: z.coerce.number().int().min(1).max(12).default(USUAL_ORIGIN_MONTH),
  only: z.enum(['price', 'forecast']).optional(),
});
type Options = z.output<typeof backtestOptions>;

const METHOD_NAMES = {
  lastDeal: 'Last deal',
  adjustedMedian: 'Index-adjusted median of five',
  marketPrice: 'Market price',
};

const fixed = (value: number, digits: number, unit = ''): string =>
  Number.isFinite(value) ? value.toFixed(digits) + unit : '–';
const percent = (share: number, digits = 1): string => fixed(share * 100, digits, '%');
const printRow = (label: string, cells: string[], width: number): void =>
  console.log(`  ${label.padEnd(34)}${cells.map((cell) => cell.padStart(width)).join('')}`);

function withProgress<Result>(work: (onProgress: Progress) => Promise<Result>): Promise<Result> {
  const bar = new SingleBar({ format: '{bar} {percentage}%', clearOnComplete: true }, Presets.shades_classic);
  bar.start(1, 0);
  return work((done, total) => bar.update(done / total)).finally(() => bar.stop());
}

async function reportPrices(services: Services, options: Options): Promise<void> {
  const { from, to, sales, scored, methods, rangeHeld } = await withProgress((onProgress) =>
    backtestPrices(services, options, onProgress),
  );
  console.log(
    `Market price: apartment sales of ${fromMonthNumber(from)} to ${fromMonthNumber(to)}, priced from earlier months`,
  );
  console.log(
    `  ${groupDigits(sales)} live, non-direct sales; ${groupDigits(scored)} whose size had one in the eight years before`,
  );
  printRow('', ['Median error', 'Within 10%'], 14);
  for (const { method, medianError, withinTenPercent } of methods) {
    printRow(METHOD_NAMES[method], [percent(medianError, 2), percent(withinTenPercent)], 14);
  }
  console.log(`  The 80% range held ${percent(rangeHeld)}\n`);
}

async function reportIndex(services: Services, folder: string): Promise<void> {
  const file = path.join(fromWorkingFolder(folder), 'reference/official-seoul-deal-index.csv');
  if (!existsSync(file)) return console.log(`Index: not compared, as there is no ${file}\n`);
  const { months, meanGap } = await compareWithOfficialIndex(services, file);
  console.log(`Index: Seoul's 12-month log changes against the official index, over ${months} months`);
  console.log(`  Mean absolute difference ${fixed(meanGap, 4)}\n`);
}

async function reportForecasts(services: Services, { originMonth }: Options): Promise<void> {
  const horizons = await withProgress((onProgress) => backtestForecasts(services, originMonth, onProgress));
  const row = (label: string, cell: (horizon: HorizonAccuracy) => string) =>
    printRow(label, horizons.map(cell), 10);
  const heading = () => row('', ({ years }) => (years === 1 ? '1 year' : `${years} years`));

  console.log(`Forecast: mean absolute log error, from month ${originMonth} of each year since 2014`);
  heading();
  row('Origins', ({ origins }) => String(origins));
  row('Forecasts', ({ forecasts }) => groupDigits(forecasts));
  row('No change', ({ errors }) => fixed(errors.noChange, 3));
  row('Long-run drift', ({ errors }) => fixed(errors.drift, 3));
  row('Damped momentum', ({ errors }) => fixed(errors.dampedMomentum, 3));
  row('Model', ({ errors }) => fixed(errors.model, 3));
  row('The 80% band held', ({ bandHeld }) => percent(bandHeld));

  console.log('\nInvestment score: later log change above the mean of the same province and origin');
  heading();
  ['Lowest', 'Second', 'Middle', 'Fourth', 'Highest'].forEach((name, fifth) =>
    row(`${name} fifth`, ({ gainByScore }) => fixed(gainByScore[fifth]!, 3)),
  );
  row('Origins where highest beat lowest', ({ topFifthWon }) => percent(topFifthWon, 0));
}

export async function backtestCommand(given: unknown): Promise<void> {
  const options = parseOrRefuse(backtestOptions, given);
  const services = await openServices(readSettings()).catch((error: unknown) => {
    if (!(error instanceof Refusal) || error.code !== DATABASE_IN_USE) throw error;
    throw new Refusal('conflict', `${error.message} Stop it, then run the backtest again.`);
  });
  try {
    if (options.only !== 'forecast') {
      await reportPrices(services, options);
      if (process.env.REAL_DATA) await reportIndex(services, process.env.REAL_DATA);
    }
    if (options.only !== 'price') await reportForecasts(services, options);
  } finally {
    await services.close();
  }
}
