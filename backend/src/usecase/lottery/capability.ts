import type { Capability } from '../capability';
import { lotteryImporters } from './importers';

export const lotteryCapability: Capability = { importers: lotteryImporters };
