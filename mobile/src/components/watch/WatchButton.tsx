import { MAX_WATCHES } from '@apt/contract/api/watches';
import { RoundButton } from '@/components/ui';
import { useWatchText } from '@/i18n/watch';
import { refusalOf } from '@/lib/api/client';
import { useAddWatch, useRemoveWatch, useWatches } from '@/lib/api/watches';
import { whenSignedIn } from '@/store/signInPrompt';
import { showToast } from '@/store/toast';

export function WatchButton({ propertyId }: { propertyId: string }) {
  const t = useWatchText();
  const watch = useWatches().data?.items.find((item) => item.propertyId === propertyId);
  const add = useAddWatch();
  const remove = useRemoveWatch();
  const watching = add.isPending || (watch !== undefined && !remove.isPending);

  function start() {
    add.mutate(propertyId, {
      onSuccess: () => showToast(t('added')),
      onError(error) {
        const refusal = refusalOf(error);
        if (refusal?.status === 401) whenSignedIn(start);
        else if (refusal)
          showToast(t(refusal.code === 'watch_limit' ? 'full' : 'gone', { max: MAX_WATCHES }));
      },
    });
  }

  function toggle() {
    if (add.isPending || remove.isPending) return;
    if (watch) remove.mutate(watch.id);
    else whenSignedIn(start);
  }

  return (
    <RoundButton
      icon={watching ? 'heart' : 'heart-outline'}
      active={watching}
      label={t(watching ? 'unwatch' : 'watch')}
      onPress={toggle}
    />
  );
}
