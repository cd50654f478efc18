/** Unique among one user's requests, and no secret. Browsers offer UUIDs only over HTTPS. */
export const uniqueId = (): string => `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;
