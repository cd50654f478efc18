import { demoOfferings } from '../../domain/lottery/demo';
import type { Capability } from '../capability';
import { lotteryImporters } from './importers';
import { refreshOfferings } from './refreshOfferings';

export const lotteryCapability: Capability = {
  importers: lotteryImporters,
  demoFiles: demoOfferings,
  refresh: refreshOfferings,
};
