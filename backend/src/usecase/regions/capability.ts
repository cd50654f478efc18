import type { Capability } from '../capability';
import { regionCodesImporter, regionOutlinesImporter } from './importers';

export const regionsCapability: Capability = { importers: [regionCodesImporter, regionOutlinesImporter] };
