import type { Capability } from '../capability';

export const alertsCapability: Capability = {};
