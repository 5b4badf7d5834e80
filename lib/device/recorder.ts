import {
  type AudioRecorder,
  getRecordingPermissionsAsync,
  type RecordingOptions,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { type RefObject, useEffect, useMemo, useRef } from 'react';
import { Platform } from 'react-native';

import { withTimeout } from '@/lib/firebase/timeout';
import type { MediaFile } from '@/lib/services/mediaStore';

import { openBytes } from './mediaFiles';
import { ensurePermission } from './permission';

const BIT_RATE = 64_000;

const SPEECH: RecordingOptions = {
  ...RecordingPresets.HIGH_QUALITY,
  numberOfChannels: 1,
  bitRate: BIT_RATE,
  isMeteringEnabled: true,
  // iPhones can't play WebM, so a browser records what phones do if it can, and its own format otherwise.
  web: { mimeType: 'audio/mp4;codecs=mp4a.40.2', bitsPerSecond: BIT_RATE },
};

export interface Recorder {
  /** Resolves to whether the microphone may be used. */
  ask(): Promise<boolean>;
  start(): Promise<void>;
  /** `isRecording` turns false by itself when a call takes the microphone. `metering` is in decibels. */
  status(): { isRecording: boolean; durationMillis: number; metering?: number };
  stop(): Promise<MediaFile>;
}

/**
 * While recording is allowed, iOS plays sound as it would a phone call. It also resets any setting that is left out,
 * and by default lets another app's music play over a voice message, and into one.
 */
export function setRecordingMode(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true, interruptionMode: 'doNotMix' });
}

async function describe(uri: string): Promise<MediaFile> {
  if (Platform.OS !== 'web') return { uri, mimeType: 'audio/mp4', bytes: (await openBytes(uri)).size };
  const { type, size } = await (await fetch(uri)).blob();
  return { uri, mimeType: type.replace(/;.*/, ''), bytes: size };
}

function recorderOver(device: AudioRecorder, released: RefObject<boolean>): Recorder {
  // A phone names the file before it records, and a browser after.
  let phoneUri: string | null = null;
  return {
    ask: () => ensurePermission(getRecordingPermissionsAsync, requestRecordingPermissionsAsync),
    async start() {
      try {
        await setRecordingMode(true);
        // Without options, iOS would record over the last file, which may still be waiting to be uploaded.
        await device.prepareToRecordAsync(SPEECH);
        if (Platform.OS !== 'web') phoneUri = device.uri;
        device.record();
      } catch (error) {
        await setRecordingMode(false);
        throw error;
      }
    },
    status: () => device.getStatus(),
    async stop() {
      try {
        // In a browser this never settles if the microphone was unplugged.
        if (!released.current) await withTimeout(device.stop());
        const uri = phoneUri ?? device.uri;
        if (!uri) throw new Error('The recorder left no file.');
        return await describe(uri);
      } finally {
        await setRecordingMode(false);
      }
    },
  };
}

export function useRecorder(): Recorder {
  const device = useAudioRecorder(SPEECH);
  // As its screen closes, a phone's recorder ends its file and is released. Any use of it then throws.
  const released = useRef(false);
  useEffect(() => {
    released.current = false;
    return () => void (released.current = Platform.OS !== 'web');
  }, []);
  return useMemo(() => recorderOver(device, released), [device]);
}
