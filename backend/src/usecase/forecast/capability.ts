import type { Capability } from '../capability';

export const forecastCapability: Capability = {};
