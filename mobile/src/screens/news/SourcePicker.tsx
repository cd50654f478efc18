import { useState } from 'react';
import { Pill, PillChoice, QueryView, Sheet } from '@/components/ui';
import { useNewsText } from '@/i18n/news';
import { useNewsSources } from '@/lib/api/news';

export function SourcePicker({ value, onChange }: { value?: string; onChange(source?: string): void }) {
  const t = useNewsText();
  const [open, setOpen] = useState(false);
  const sources = useNewsSources(open);
  return (
    <>
      <Pill opens label={value ?? t('source')} selected={value !== undefined} onPress={() => setOpen(true)} />
      <Sheet open={open} title={t('source')} onClose={() => setOpen(false)}>
        <QueryView query={sources}>
          {({ items }) => (
            <PillChoice
              wrap
              label={t('source')}
              options={[
                { value: undefined, label: t('allSources') },
                ...items.map(({ name }) => ({ value: name, label: name })),
              ]}
              value={value}
              onChange={(source) => {
                setOpen(false);
                onChange(source);
              }}
            />
          )}
        </QueryView>
      </Sheet>
    </>
  );
}
