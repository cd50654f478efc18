import { koreanDateTime } from '@apt/contract/dates';
import { groupDigits } from '@apt/contract/money';
import type { PropsWithChildren } from 'react';
import type { Tone } from './Notice';

export const DASH = '–';

export const amount = (value: number | null): string => (value === null ? DASH : groupDigits(value));

/** In Korean time. */
export function When({ at }: { at: string | null }) {
  return at ? <time dateTime={at}>{koreanDateTime(new Date(at))}</time> : DASH;
}

export function Tag({ tone, children }: PropsWithChildren<{ tone: Tone }>) {
  return <span className={`tag ${tone}`}>{children}</span>;
}

export function Verbatim({ children }: PropsWithChildren) {
  return <div className="verbatim">{children}</div>;
}
