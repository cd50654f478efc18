import { demoZones } from '../../domain/development/demo';
import type { Capability } from '../capability';
import { zoneImporter } from './importer';
import { linkZones } from './linkZones';

export const developmentCapability: Capability = {
  importers: [zoneImporter],
  demoFiles: demoZones,
  refresh: linkZones,
};
