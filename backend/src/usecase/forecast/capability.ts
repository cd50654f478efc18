import { demoMacro } from '../../domain/forecast/demo';
import type { Capability } from '../capability';
import { macroImporter } from './macroImporter';
import { trainWhenSettled } from './training';

export const forecastCapability: Capability = {
  importers: [macroImporter],
  jobs: [{ name: 'forecast', schedule: '*/5 * * * * *', atStart: true, run: trainWhenSettled }],
  demoFiles: demoMacro,
};
