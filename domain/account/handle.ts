export const HANDLE_LENGTH = { min: 3, max: 20 } as const;

/** A handle as it is stored. People type it in any case, with or without the @, and some keyboards make it full-width. */
export function normalizeHandle(typed: string): string {
  return typed.normalize('NFKC').trim().replace(/^@/, '').toLowerCase();
}

/** Why a normalised handle is not allowed, or null if it is. */
export function handleProblem(handle: string): string | null {
  const { min, max } = HANDLE_LENGTH;
  if (!/^[a-z0-9_]*$/.test(handle)) return 'Use only the letters a–z, digits and underscores.';
  if (handle.length < min || handle.length > max) return `Use ${min} to ${max} characters.`;
  // A handle is a document id, and Firestore keeps these for itself.
  return /^__.*__$/.test(handle) ? 'That handle is reserved. Try another.' : null;
}

export function handleTaken(handle: string): string {
  return `@${handle} is taken. Try another.`;
}
