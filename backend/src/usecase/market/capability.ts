import { deleteFiguresOf } from '../../repository/market/figures';
import type { Capability } from '../capability';
import { refreshMarket } from './refreshMarket';

export const marketCapability: Capability = {
  refresh: refreshMarket,
  onPropertiesMerged: (tx, { removedId }) => deleteFiguresOf(tx, removedId),
};
