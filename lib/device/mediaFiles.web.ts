import { type ByteSource, piecesOf } from '@/domain/media/scrub/bytes';
import type { ScrubPlan } from '@/domain/media/scrub/planScrub';

const blobAt = async (uri: string): Promise<Blob> => (await fetch(uri)).blob();

export async function openBytes(uri: string): Promise<ByteSource> {
  const blob = await blobAt(uri);
  return {
    size: blob.size,
    read: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
  };
}

export async function scrubbedCopy(uri: string, { blanks, mimeType }: ScrubPlan): Promise<string> {
  const blob = await blobAt(uri);
  const parts = blanks.flatMap((blank, index) => [blob.slice(blanks[index - 1]?.end, blank.start), ...piecesOf(blank)]);
  return URL.createObjectURL(new Blob([...parts, blob.slice(blanks.at(-1)?.end)], { type: mimeType }));
}
