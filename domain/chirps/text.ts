import { MAX_CHARS } from '@/domain/limits';
import { fitsLimit, tidyText } from '@/domain/text/graphemes';

/** Why a text cannot be a Chirp, or null. Compose and the server both ask this. */
export function chirpTextProblem(text: string): string | null {
  if (!fitsLimit(text, MAX_CHARS.chirp)) return `A Chirp can have at most ${MAX_CHARS.chirp} characters.`;
  return tidyText(text) === '' ? 'Write something first.' : null;
}
