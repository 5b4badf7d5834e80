import { Refusal } from '@/domain/refusal';
import { DAY_MS } from '@/domain/time';

import type { MediaKind } from './media';

export type MediaType = 'photo' | 'video';

/** What a person picks a file for. Each purpose is also the kind that it is stored as. */
export type MediaPurpose = Exclude<MediaKind, 'thumb'>;

const MB = 1024 * 1024;

export const MAX_MEDIA_BYTES: Record<MediaKind, number> = {
  avatar: 2 * MB,
  thumb: 2 * MB,
  chat: 25 * MB,
  story: 100 * MB,
  reel: 250 * MB,
};

/** A photo is decoded whole in order to shrink it, so its original has a limit too. */
const MAX_ORIGINAL_PHOTO_BYTES = 25 * MB;

export const MAX_VIDEO_SEC = { story: 15, reel: 60 } as const;

/** The longer side of a stored picture, in pixels. */
export const MAX_PICTURE_SIDE = { avatar: 512, thumb: 720, photo: 1920 } as const;

export const ACCEPTED_TYPES: Record<MediaPurpose, readonly MediaType[]> = {
  avatar: ['photo'],
  chat: ['photo', 'video'],
  story: ['photo', 'video'],
  reel: ['video'],
};

/** An upload that nothing uses by this age is deleted. It is long, since a message can wait in an outbox for days. */
export const ORPHAN_AFTER_MS = 7 * DAY_MS;

export const NO_MEDIA_STORE = 'Photos, videos and voice are off, because this Wrenwire has nowhere to store them.';

export function maxVideoSec(purpose: MediaPurpose): number | undefined {
  return purpose === 'story' || purpose === 'reel' ? MAX_VIDEO_SEC[purpose] : undefined;
}

export function maxPickedBytes(purpose: MediaPurpose, type: MediaType): number {
  return type === 'photo' ? MAX_ORIGINAL_PHOTO_BYTES : MAX_MEDIA_BYTES[purpose];
}

/** Rounds up, so that a file just past a limit never reads as equal to it. */
export function megabytes(bytes: number): string {
  return `${Math.ceil((bytes / MB) * 10) / 10} MB`;
}

export function unreadable(type: MediaType): Refusal {
  const formats = type === 'photo' ? 'a JPEG or PNG' : 'an MP4, MOV or WebM';
  return new Refusal('invalid-argument', `That ${type} can’t be read. It may be damaged. Try ${formats} file.`);
}

export function checkSize(bytes: number, maxBytes: number): void {
  if (bytes > maxBytes) {
    throw new Refusal('invalid-argument', `That file is ${megabytes(bytes)}. The limit is ${megabytes(maxBytes)}.`);
  }
}

/** Pickers and players give null, 0, NaN or Infinity for a length that they don't know. */
export function isKnownLength(seconds: number | null): seconds is number {
  return seconds !== null && Number.isFinite(seconds) && seconds > 0;
}

/** Returns the length in whole seconds. It rounds, since a camera told to stop at the limit runs a few frames over. */
export function checkLength(seconds: number | null, purpose: MediaPurpose): number {
  if (!isKnownLength(seconds)) throw unreadable('video');
  const whole = Math.max(1, Math.round(seconds));
  const max = maxVideoSec(purpose);
  if (max !== undefined && whole > max) {
    throw new Refusal(
      'invalid-argument',
      `That video is ${whole} seconds long. The limit is ${max} seconds, so trim it or choose another.`,
    );
  }
  return whole;
}
