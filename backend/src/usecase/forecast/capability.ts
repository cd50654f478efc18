import { demoMacro } from '../../domain/forecast/demo';
import type { Capability } from '../capability';
import { macroImporter } from './macroImporter';
import { trainingJob } from './training';

export const forecastCapability: Capability = {
  importers: [macroImporter],
  jobs: [trainingJob],
  demoFiles: demoMacro,
};
