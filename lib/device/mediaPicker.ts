import {
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  VideoExportPreset,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import type { MediaType } from '@/domain/media/limits';
import { SECOND_MS } from '@/domain/time';

export interface PickRequest {
  from: 'camera' | 'library';
  types: readonly MediaType[];
  /** Stops the camera. It does not apply to the library. */
  maxSeconds?: number;
  /** Offers the system's square crop, on phones. */
  square?: boolean;
}

export interface Picked {
  uri: string;
  type: MediaType;
  /** As the picker reports it, which may be no real length at all. */
  seconds: number | null;
}

/** Resolves to null if the person backs out. The system's library picker needs no permission. */
export async function pickFile({ from, types, maxSeconds, square = false }: PickRequest): Promise<Picked | null> {
  const options: ImagePickerOptions = {
    mediaTypes: types.map((type) => (type === 'photo' ? 'images' : 'videos')),
    videoMaxDuration: maxSeconds ?? 0,
    // iPhones record HEVC, which many browsers and Android phones can't play.
    videoExportPreset: VideoExportPreset.H264_1280x720,
    allowsEditing: square,
    aspect: [1, 1],
  };
  const { assets } = await (from === 'camera' ? launchCameraAsync(options) : launchImageLibraryAsync(options));
  if (!assets?.[0]) return null;

  const { uri, type, duration } = assets[0];
  const unitsPerSecond = Platform.OS === 'web' ? 1 : SECOND_MS;
  return { uri, type: type === 'video' ? 'video' : 'photo', seconds: duration ? duration / unitsPerSecond : null };
}
