import type { Capability } from '../capability';

export const statisticsCapability: Capability = {};
