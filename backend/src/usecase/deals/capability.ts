import type { Capability } from '../capability';
import { forgetOverruledSyncs } from './forgetOverruled';
import { complexesImporter, seoulComplexesImporter } from './importers/complexes';
import { coverageGapsImporter } from './importers/coverageGaps';
import { downloadsImporter } from './importers/downloads';
import { savedRepliesImporter } from './importers/replies';

export const dealsCapability: Capability = {
  importers: [
    complexesImporter,
    seoulComplexesImporter,
    downloadsImporter,
    savedRepliesImporter,
    coverageGapsImporter,
  ],
  jobs: [{ name: 'forget-overruled-imports', schedule: '40 3 * * *', run: forgetOverruledSyncs }],
};
