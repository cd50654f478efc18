import type { Capability } from '../capability';

export const syncCapability: Capability = {};
