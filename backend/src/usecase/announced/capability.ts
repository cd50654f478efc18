import type { Capability } from '../capability';

export const announcedCapability: Capability = {};
