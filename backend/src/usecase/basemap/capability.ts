import type { Capability } from '../capability';

export const basemapCapability: Capability = {};
