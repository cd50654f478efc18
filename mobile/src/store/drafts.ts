/** What was typed in forms that were left unsent, until the app closes or the user signs out. */
export const drafts = new Map<string, object>();
