import type { Capability } from '../capability';
import { basemapImporter } from './basemapImporter';

export const basemapCapability: Capability = { importers: [basemapImporter] };
