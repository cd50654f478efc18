import { deleteLapsedAttempts } from '../../repository/accounts/attempts';
import { deleteExpiredSessions } from '../../repository/accounts/sessions';
import type { Capability } from '../capability';
import type { Services } from '../services';

async function forgetExpired(services: Services): Promise<void> {
  await deleteExpiredSessions(services.db, services.now());
  await deleteLapsedAttempts(services.db, services.now());
}

export const accountsCapability: Capability = {
  jobs: [{ name: 'forget-expired-sessions', schedule: '43 * * * *', run: forgetExpired }],
};
