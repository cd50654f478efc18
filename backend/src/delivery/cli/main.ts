import { program } from 'commander';
import { runCommand } from './runCommand';

// Each command loads only its own code, which keeps starts short.

program
  .command('api')
  .description('Serve the API alone, on the real database')
  .option('--site', 'also serve the web app and the console as last built')
  .option('--demo', 'serve the demo while the real database is empty')
  .action(async (options) => (await import('./serveCommand')).serveCommand(options));

program
  .command('demo')
  .description('Bring the demo database up to today')
  .action(async () => (await import('./serveCommand')).demoCommand());

program
  .command('import')
  .description('Load files or data folders into the real database')
  .argument('<paths...>')
  .option('--as-of <date>', 'the day on which the files were downloaded')
  .action(async (paths, options) => (await import('./importCommand')).importCommand(paths, options));

const list = (text: string): string[] => text.split(',').flatMap((part) => part.trim() || []);

program
  .command('sync')
  .description("Read recent deals from the ministry's API, and offerings from 청약홈")
  .option('--regions <list>', 'codes or names, such as 11,"경기 성남시" (default: SYNC_REGIONS)', list)
  .option('--types <list>', 'any of apartment,officetel,villa,presale,commercial,land,lottery', list)
  .option('--from <month>', 'read the deals from this month (YYYY-MM) on, in place of the recent ones')
  .option('--to <month>', 'the last month of that range (default: this month)')
  .action(async (options) => (await import('./syncCommand')).syncCommand(options));

program
  .command('tiles')
  .description("Build the app's map tiles, if their source has changed")
  .option('--out <folder>', 'where to put them, in place of mobile/assets/tiles')
  .action(async (options) => (await import('./tilesCommand')).tilesCommand(options));

program
  .command('backtest')
  .description('Measure the market price, the forecast and the score against what happened later')
  .option('--from <month>', 'the first month of sales to price (default: eleven months before --to)')
  .option('--to <month>', 'the last month of sales to price (default: the last covered month)')
  .option('--origin-month <1-12>', 'the month of each year from which to forecast (default: 6)')
  .option('--only <part>', 'price or forecast')
  .action(async (options) => (await import('./backtestCommand')).backtestCommand(options));

await runCommand(() => program.parseAsync());
