import type { Capability } from '../capability';

export const placesCapability: Capability = {};
