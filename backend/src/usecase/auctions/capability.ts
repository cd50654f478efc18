import type { Capability } from '../capability';

export const auctionsCapability: Capability = {};
