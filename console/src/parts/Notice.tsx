import type { PropsWithChildren } from 'react';
import { reasonOf } from '../api';

export type Tone = 'neutral' | 'attention' | 'good' | 'bad';

export function Notice({ tone, children }: PropsWithChildren<{ tone: Tone }>) {
  return (
    <div role={tone === 'bad' ? 'alert' : 'status'} className={`notice ${tone}`}>
      {children}
    </div>
  );
}

export function Failure({ error }: { error: Error | null }) {
  return error && <Notice tone="bad">{reasonOf(error)}</Notice>;
}
