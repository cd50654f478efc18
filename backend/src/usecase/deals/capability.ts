import { tidyLedger } from '../../repository/deals/revisions';
import type { Capability } from '../capability';
import { complexesImporter, seoulComplexesImporter } from './importers/complexes';
import { coverageGapsImporter } from './importers/coverageGaps';
import { downloadsImporter } from './importers/downloads';

const ledgerImporters = [complexesImporter, seoulComplexesImporter, downloadsImporter];

export const dealsCapability: Capability = {
  importers: [
    ...ledgerImporters.map((importer): typeof importer => ({
      ...importer,
      discard: ({ db }) => tidyLedger(db),
    })),
    coverageGapsImporter,
  ],
};
