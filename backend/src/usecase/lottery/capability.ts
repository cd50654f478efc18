import type { Capability } from '../capability';

export const lotteryCapability: Capability = {};
