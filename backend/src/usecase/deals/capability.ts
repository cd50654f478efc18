import { tidyLedger } from '../../repository/deals/revisions';
import type { Capability } from '../capability';
import { forgetOverruledSyncs } from './forgetOverruled';
import { complexesImporter, seoulComplexesImporter } from './importers/complexes';
import { coverageGapsImporter } from './importers/coverageGaps';
import { downloadsImporter } from './importers/downloads';
import { savedRepliesImporter } from './importers/replies';

const ledgerImporters = [complexesImporter, seoulComplexesImporter, downloadsImporter, savedRepliesImporter];

export const dealsCapability: Capability = {
  importers: [
    ...ledgerImporters.map((importer): typeof importer => ({
      ...importer,
      discard: ({ db }) => tidyLedger(db),
    })),
    coverageGapsImporter,
  ],
  jobs: [{ name: 'forget-overruled-imports', schedule: '40 3 * * *', run: forgetOverruledSyncs }],
};
