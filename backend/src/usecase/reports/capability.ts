import { moveReports } from '../../repository/reports/reports';
import type { Capability } from '../capability';

export const reportsCapability: Capability = {
  onPropertiesMerged: (tx, { keptId, removedId }) => moveReports(tx, removedId, keptId),
};
