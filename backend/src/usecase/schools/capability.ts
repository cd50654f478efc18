import type { Capability } from '../capability';

export const schoolsCapability: Capability = {};
