import type { MediaFile } from '@/lib/services/mediaStore';

/** Width and height are as it is shown, after any rotation. */
export interface Picture extends MediaFile {
  width: number;
  height: number;
}

export interface PreparedPhoto extends Picture {
  type: 'photo';
  durationSec: null;
  thumbnail: null;
}

export interface PreparedVideo extends Picture {
  type: 'video';
  durationSec: number;
  thumbnail: Picture;
}

/** A file that is within its limits, holds no position, and is ready for `uploadMedia`. */
export type PreparedMedia = PreparedPhoto | PreparedVideo;
