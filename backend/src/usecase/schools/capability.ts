import { demoSchools } from '../../domain/schools/demo';
import type { Capability } from '../capability';
import { schoolImporters } from './importers';
import { refreshSchools } from './refreshSchools';

export const schoolsCapability: Capability = {
  importers: schoolImporters,
  demoFiles: demoSchools,
  refresh: refreshSchools,
};
