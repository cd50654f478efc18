import type { Capability } from '../capability';
import { refreshStatistics } from './refreshStatistics';

export const statisticsCapability: Capability = { refresh: refreshStatistics };
