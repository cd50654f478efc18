export const floating = { boxShadow: '0 2px 12px rgba(17, 20, 28, 0.12)' } as const;
