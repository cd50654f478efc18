import type { Capability } from '../capability';

export const regionsCapability: Capability = {};
