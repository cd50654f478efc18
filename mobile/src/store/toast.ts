import { create } from 'zustand';

export interface Toast {
  message: string;
  /** A toast outdates the one before it on the same subject, and no other. The message, unless given. */
  subject: string;
  action?: { label: string; onPress(): void };
}

/** Oldest first. */
export const useToasts = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

export function showToast(
  message: string,
  { subject = message, action }: Partial<Omit<Toast, 'message'>> = {},
): void {
  const toast = { message, subject, action };
  useToasts.setState(({ toasts }) => ({
    toasts: toasts.some((held) => held.subject === subject)
      ? toasts.map((held) => (held.subject === subject ? toast : held))
      : [...toasts, toast],
  }));
}

export const hideToast = (subject: string): void =>
  useToasts.setState(({ toasts }) => ({ toasts: toasts.filter((held) => held.subject !== subject) }));
