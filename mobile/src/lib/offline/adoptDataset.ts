import { router } from 'expo-router';
import { useNavigationText } from '@/i18n/navigation';
import { useDataset } from '@/store/dataset';
import { eraseDeviceExcept } from '@/store/deviceStore';
import { drafts } from '@/store/drafts';
import { useSession } from '@/store/session';
import { useSignInPrompt } from '@/store/signInPrompt';
import { showToast } from '@/store/toast';
import { queryClient } from '../api/queryClient';
import { removeAnswers } from './answerShelf';

async function startAfresh(): Promise<void> {
  if (router.canDismiss()) router.dismissAll();
  router.replace('/');
  useSession.setState({ session: null });
  useSignInPrompt.setState({ open: false }, true);
  drafts.clear();
  const shelfCleared = removeAnswers(() => true);
  void queryClient.resetQueries({ predicate: ({ meta }) => !meta?.personal });
  await Promise.all([shelfCleared, eraseDeviceExcept('preferences', 'dataset')]);
}

/** The demo and the real database give out the same ids, so nothing of one may outlive a switch to the other. */
export async function adoptDataset(demo: boolean): Promise<void> {
  const held = useDataset.getState().demo;
  if (held === demo) return;
  if (held !== null) {
    await startAfresh();
    showToast(useNavigationText.now(demo ? 'nowDemo' : 'nowReal'));
  }
  // Last, so that a switch that was cut short is made again at the next start.
  useDataset.setState({ demo });
}
