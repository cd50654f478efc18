import { hash } from 'node:crypto';
import { addMonths } from '@apt/contract/dates';
import { extent, group, min, sort } from 'd3-array';
import { touches, type Change } from '../../domain/changes';
import { estimateMarket, isWithin, WIDEST_REACH, type ComparableSale } from '../../domain/lottery/estimate';
import { gapPctOf, headlineOf } from '../../domain/lottery/offering';
import { mapInSteps } from '../../domain/market/steps';
import { readFreeAddress } from '../../domain/regions/freeAddress';
import { districtCodeOf } from '../../domain/regions/region';
import { indexSurroundings } from '../../domain/surroundings';
import {
  readApartmentsBuiltSince,
  readNoticesToPrice,
  readSales,
  readUnitTypes,
  saveFigures,
} from '../../repository/lottery/offerings';
import { inSlices } from '../market/inSlices';
import { loadRegionDirectory } from '../regions/regionDirectory';
import type { Services } from '../services';

/** Each notice with its region, its unit types and the apartments that it could be compared with. */
async function surveyNotices(services: Services) {
  const notices = await readNoticesToPrice(services.db);
  if (notices.length === 0) return [];
  const directory = await loadRegionDirectory(services);
  const unitTypesOf = group(await readUnitTypes(services.db), ({ noticeNo }) => noticeNo);
  const firstYear = min(notices, ({ noticeDate }) => Number(noticeDate.slice(0, 4)))!;
  const around = indexSurroundings(
    await readApartmentsBuiltSince(services.db, firstYear - WIDEST_REACH.maxAgeYears),
  );

  const surveys = mapInSteps(
    notices,
    ({ id, noticeNo, address, province, forSale, noticeDate, storedInputs }) => {
      const { region } =
        readFreeAddress(directory, address) ??
        readFreeAddress(directory, `${province ?? ''} ${address}`) ??
        {};
      // What a rental home lists as its price is a deposit.
      const unitTypes = (forSale && unitTypesOf.get(noticeNo)) || [];
      const { lat, lng } = unitTypes.find((type) => type.lat) ?? (region?.level === 'dong' ? region : {});
      const nearby = lat && lng && unitTypes.length > 0 ? around({ lat, lng }, WIDEST_REACH.radiusM) : [];
      const neighbours = sort(nearby, ({ place }) => place.id)
        .map(({ place, distanceM }) => ({ ...place, distanceM }))
        .filter((neighbour) => isWithin(WIDEST_REACH, noticeDate, neighbour));

      const facts = { regionCode: region?.code ?? null, noticeDate, unitTypes, neighbours };
      const inputs = hash('sha1', JSON.stringify(facts));
      return { id, ...facts, inputs, hasNewInputs: inputs !== storedInputs };
    },
  );
  return inSlices(surveys);
}

type Survey = Awaited<ReturnType<typeof surveyNotices>>[number];

const changesSalesOf = ({ noticeDate, neighbours }: Survey, change: Change): boolean =>
  change.topic === 'deals' &&
  (change.propertyType ?? 'apartment') === 'apartment' &&
  (change.fromMonth ?? '') <= noticeDate &&
  neighbours.some(({ districtCode }) => districtCode === (change.districtCode ?? districtCode));

function figuresOf(survey: Survey, salesOf: Map<number, ComparableSale[]>) {
  const neighbours = survey.neighbours.map((each) => ({ ...each, sales: salesOf.get(each.id) ?? [] }));
  const estimateFor = (areaM2: number) => estimateMarket(areaM2, survey.noticeDate, neighbours);
  const unitTypes = survey.unitTypes.map(({ unitType, areaM2, units, supplyPrice }) => {
    const marketEstimate = estimateFor(areaM2)?.marketEstimate ?? null;
    return {
      unitType,
      areaM2,
      units,
      supplyPrice,
      marketEstimate,
      gapPct: gapPctOf(supplyPrice, marketEstimate),
    };
  });
  const headline = headlineOf(unitTypes);
  const evidence = (headline && estimateFor(headline.areaM2)?.evidence) ?? null;
  return { noticeId: survey.id, regionCode: survey.regionCode, unitTypes, evidence, inputs: survey.inputs };
}

async function readSalesAround({ db }: Services, surveys: Survey[]): Promise<Map<number, ComparableSale[]>> {
  const ids = new Set(surveys.flatMap(({ neighbours }) => neighbours.map(({ id }) => id)));
  if (ids.size === 0) return new Map();
  const [first, last] = extent(surveys, ({ noticeDate }) => noticeDate) as [string, string];
  const sales = await readSales(db, [...ids], `${addMonths(first, -WIDEST_REACH.months)}-01`, last);
  return group(sales, ({ propertyId }) => propertyId);
}

export async function refreshOfferings(services: Services, changes: Change[]): Promise<void> {
  if (!touches(changes, 'lottery', 'regions', 'complexes', 'deals')) return;
  const stale = (await surveyNotices(services)).filter(
    (survey) => survey.hasNewInputs || changes.some((change) => changesSalesOf(survey, change)),
  );
  const figures = [];
  // The notices of a district share most of their neighbours.
  for (const surveys of group(stale, ({ regionCode }) => districtCodeOf(regionCode ?? '')).values()) {
    const salesOf = await readSalesAround(services, surveys);
    figures.push(surveys.map((survey) => figuresOf(survey, salesOf)));
  }
  await saveFigures(services.db, figures.flat());
}
