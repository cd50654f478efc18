import type { Capability } from '../capability';

export const newsCapability: Capability = {};
