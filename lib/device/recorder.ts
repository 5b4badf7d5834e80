import {
  type AudioRecorder,
  type RecordingOptions,
  RecordingPresets,
  requestRecordingPermissionsAsync,
  setAudioModeAsync,
  useAudioRecorder,
} from 'expo-audio';
import { useMemo } from 'react';
import { Platform } from 'react-native';

import { withTimeout } from '@/lib/firebase/timeout';
import type { MediaFile } from '@/lib/services/mediaStore';

import { openBytes } from './mediaFiles';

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

/** iOS plays faintly, through the earpiece, while recording is allowed. It also resets any setting that is left out. */
export function setRecordingMode(allowsRecording: boolean): Promise<void> {
  return setAudioModeAsync({ allowsRecording, playsInSilentMode: true });
}

async function describe(uri: string): Promise<MediaFile> {
  if (Platform.OS !== 'web') return { uri, mimeType: 'audio/mp4', bytes: (await openBytes(uri)).size };
  const { type, size } = await (await fetch(uri)).blob();
  return { uri, mimeType: type.replace(/;.*/, ''), bytes: size };
}

function recorderOver(device: AudioRecorder): Recorder {
  return {
    ask: async () => (await requestRecordingPermissionsAsync()).granted,
    async start() {
      try {
        await setRecordingMode(true);
        // Without options, iOS would record over the last file, which may still be waiting to be uploaded.
        await device.prepareToRecordAsync(SPEECH);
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
        await withTimeout(device.stop());
        if (!device.uri) throw new Error('The recorder left no file.');
        return await describe(device.uri);
      } finally {
        await setRecordingMode(false);
      }
    },
  };
}

export function useRecorder(): Recorder {
  const device = useAudioRecorder(SPEECH);
  return useMemo(() => recorderOver(device), [device]);
}
