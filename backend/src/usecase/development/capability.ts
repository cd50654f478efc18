import type { Capability } from '../capability';

export const developmentCapability: Capability = {};
