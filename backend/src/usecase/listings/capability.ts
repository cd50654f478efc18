import type { Capability } from '../capability';

export const listingsCapability: Capability = {};
