import { File, FileMode, Paths } from 'expo-file-system';

import { type ByteSource, piecesOf } from '@/domain/media/scrub/bytes';
import type { ScrubPlan } from '@/domain/media/scrub/planScrub';

import { newId } from './ids';

export async function openBytes(uri: string): Promise<ByteSource> {
  const file = new File(uri);
  return {
    size: file.size,
    async read(offset, length) {
      const handle = file.open(FileMode.ReadOnly);
      try {
        handle.offset = offset;
        return handle.readBytes(length);
      } finally {
        handle.close();
      }
    },
  };
}

/** Resolves to the URI of a copy with the plan applied. The system makes the copy, so the video is never in memory. */
export async function scrubbedCopy(uri: string, { blanks }: ScrubPlan): Promise<string> {
  const original = new File(uri);
  const copy = new File(Paths.cache, newId() + original.extension);
  await original.copy(copy);
  const handle = copy.open(FileMode.ReadWrite);
  try {
    for (const blank of blanks) {
      handle.offset = blank.start;
      for (const piece of piecesOf(blank)) handle.writeBytes(piece);
    }
  } finally {
    handle.close();
  }
  return copy.uri;
}
