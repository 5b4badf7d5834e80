import { useState } from 'react';

const GRANTED = { granted: true, canAskAgain: true };

export const RecordingPresets = { HIGH_QUALITY: {} };
export const getRecordingPermissionsAsync = jest.fn(async () => GRANTED);
export const requestRecordingPermissionsAsync = jest.fn(async () => GRANTED);
export const setAudioModeAsync = jest.fn(async () => undefined);

function createRecorder() {
  let startedAt: number | null = null;
  const halt = () => void (startedAt = null);
  return {
    uri: 'file:///voice.m4a',
    prepareToRecordAsync: jest.fn(async () => undefined),
    record: () => void (startedAt = Date.now()),
    pause: halt,
    stop: async () => halt(),
    getStatus: () => ({
      isRecording: startedAt !== null,
      durationMillis: Date.now() - (startedAt ?? Date.now()),
      metering: -20,
    }),
  };
}

export const useAudioRecorder = jest.fn(() => useState(createRecorder)[0]);

export const createAudioPlayer = jest.fn(() => ({
  play: jest.fn(),
  pause: jest.fn(),
  release: jest.fn(),
  addListener: jest.fn(() => ({ remove: jest.fn() })),
}));
