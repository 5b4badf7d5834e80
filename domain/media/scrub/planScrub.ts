import { unreadable } from '@/domain/media/limits';

import { type Blank, buffered, type ByteSource, numberAt } from './bytes';
import { MATROSKA_MAGIC, scrubMatroska } from './matroska';
import { scrubMp4 } from './mp4';
import { fourLetters } from './mp4Boxes';

export interface ScrubPlan {
  /** From the content, since a file's name can be wrong. */
  mimeType: string;
  /** In file order, and never overlapping. */
  blanks: Blank[];
}

/** Finds all that could say where a video was filmed, without reading its frames. Refuses a file it can't follow. */
export async function planScrub(file: ByteSource): Promise<ScrubPlan> {
  const source = buffered(file);
  const opening = await source.read(0, 12);
  const isMatroska = numberAt(opening, 0, 4) === MATROSKA_MAGIC;

  const blanks = await (isMatroska ? scrubMatroska(source) : scrubMp4(source));
  blanks.sort((a, b) => a.start - b.start || a.end - b.end);
  if (blanks.some(({ end }, index) => end > (blanks[index + 1]?.start ?? source.size))) throw unreadable('video');

  if (isMatroska) return { mimeType: 'video/webm', blanks };
  return { mimeType: fourLetters(opening, 8) === 'qt  ' ? 'video/quicktime' : 'video/mp4', blanks };
}
