import type { Capability } from '../capability';

export const marketCapability: Capability = {};
