import type { Capability } from '../capability';

export const dealsCapability: Capability = {};
