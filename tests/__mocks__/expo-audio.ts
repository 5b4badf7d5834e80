import { useEffect, useState } from 'react';

export const RecordingPresets = { HIGH_QUALITY: {} };
// A phone that has not been asked yet.
export const getRecordingPermissionsAsync = jest.fn(async () => ({ granted: false, canAskAgain: true }));
export const requestRecordingPermissionsAsync = jest.fn(async () => ({ granted: true, canAskAgain: true }));
export const setAudioModeAsync = jest.fn(async () => undefined);

function createRecorder() {
  let startedAt: number | null = null;
  let released = false;
  const halt = () => void (startedAt = null);
  return {
    uri: 'file:///voice.m4a',
    prepareToRecordAsync: jest.fn(async () => undefined),
    record: () => void (startedAt = Date.now()),
    pause: halt,
    async stop() {
      if (released) throw new Error('Cannot use shared object that was already released');
      halt();
    },
    release() {
      released = true;
      halt();
    },
    getStatus: () => ({
      isRecording: startedAt !== null,
      durationMillis: Date.now() - (startedAt ?? Date.now()),
      metering: -20,
    }),
  };
}

export const useAudioRecorder = jest.fn(() => {
  const [recorder] = useState(createRecorder);
  useEffect(() => recorder.release, [recorder]);
  return recorder;
});

export const createAudioPlayer = jest.fn(() => ({
  play: jest.fn(),
  pause: jest.fn(),
  release: jest.fn(),
  addListener: jest.fn(() => ({ remove: jest.fn() })),
}));
