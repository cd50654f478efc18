import type { Capability } from '../capability';

export const registersCapability: Capability = {};
