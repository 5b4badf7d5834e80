import {
  ACCEPTED_TYPES,
  checkLength,
  checkSize,
  isKnownLength,
  MAX_PICTURE_SIDE,
  maxPickedBytes,
  maxVideoSec,
  type MediaPurpose,
  unreadable,
} from '@/domain/media/limits';
import { planScrub } from '@/domain/media/scrub/planScrub';
import { Refusal } from '@/domain/refusal';
import { openBytes, scrubbedCopy } from '@/lib/device/mediaFiles';
import { type Picked, pickFile, type PickRequest } from '@/lib/device/mediaPicker';
import { probeVideo } from '@/lib/device/videoProbe';
import { withTimeout } from '@/lib/firebase/timeout';

import type { PreparedMedia } from './prepared';
import { redraw } from './redraw';

export type MediaSource = Pick<PickRequest, 'from' | 'types'>;

async function prepare({ uri, type, seconds }: Picked, purpose: MediaPurpose): Promise<PreparedMedia> {
  const file = await openBytes(uri);
  // Length comes before size, because trimming a long video mends both.
  if (isKnownLength(seconds)) checkLength(seconds, purpose);
  checkSize(file.size, maxPickedBytes(purpose, type));

  if (type === 'photo') {
    const { picture } = await redraw(uri, MAX_PICTURE_SIDE[purpose === 'avatar' ? 'avatar' : 'photo']);
    return { type, ...picture, durationSec: null, thumbnail: null };
  }

  const plan = await planScrub(file);
  const copy = await scrubbedCopy(uri, plan);
  const probe = await withTimeout(probeVideo(copy));
  const durationSec = checkLength(probe.seconds, purpose);
  const { picture: thumbnail, original } = await redraw(probe.frame, MAX_PICTURE_SIDE.thumb);
  return { type, uri: copy, mimeType: plan.mimeType, bytes: file.size, ...original, durationSec, thumbnail };
}

/**
 * The one way that a photo or video enters the app: picked or captured, checked, resized and cleared of its position.
 * Resolves to null if the person backs out, and rejects only with a `Refusal`.
 */
export async function pickMedia(purpose: MediaPurpose, source: MediaSource): Promise<PreparedMedia | null> {
  const advice = `Choose a ${ACCEPTED_TYPES[purpose].join(' or a ')}`;
  const request = { ...source, maxSeconds: maxVideoSec(purpose), square: purpose === 'avatar' };
  const picked = await pickFile(request).catch(() => {
    throw source.from === 'camera'
      ? new Refusal('failed-precondition', `The camera couldn’t be used. ${advice} from your library.`)
      : new Refusal('invalid-argument', `That file can’t be opened. ${advice}.`);
  });
  if (!picked) return null;
  if (!ACCEPTED_TYPES[purpose].includes(picked.type)) {
    throw new Refusal('invalid-argument', `That’s a ${picked.type}. ${advice}.`);
  }
  return prepare(picked, purpose).catch((error: unknown) => {
    throw error instanceof Refusal ? error : unreadable(picked.type);
  });
}
