import { renderHook } from '@testing-library/react-native';
import { requestRecordingPermissionsAsync, setAudioModeAsync, useAudioRecorder } from 'expo-audio';

import { MAX_VOICE_SEC } from '@/domain/chat/message';
import { SECOND_MS } from '@/domain/time';
import { VoiceTake } from '@/lib/chat/voiceTake';
import { useRecorder } from '@/lib/device/recorder';

jest.mock('@/lib/device/mediaFiles', () => ({ openBytes: async () => ({ size: 1000 }) }));
jest.useFakeTimers();

const host = { onChange: jest.fn(), onSend: jest.fn(), onRefused: jest.fn(), onProblem: jest.fn() };
const phase = () => host.onChange.mock.lastCall[0].phase;
const microphone = () => jest.mocked(useAudioRecorder).mock.results[0].value;
const sentSeconds = () => host.onSend.mock.calls.map(([{ body }]) => body.durationSec);
let take: VoiceTake;

async function holdFor(seconds: number) {
  await take.press();
  await jest.advanceTimersByTimeAsync(seconds * SECOND_MS);
}

beforeEach(() => {
  jest.clearAllMocks();
  take = new VoiceTake(renderHook(useRecorder).result.current, host);
});

// Whatever happened, the microphone is off and sound is back on the speaker.
afterEach(() => {
  expect(microphone().getStatus().isRecording).toBe(false);
  expect(jest.mocked(setAudioModeAsync).mock.lastCall?.[0].allowsRecording).not.toBe(true);
});

test('letting go sends', async () => {
  await holdFor(3);
  await take.release();
  expect(host.onSend).toHaveBeenCalledWith({
    file: { uri: 'file:///voice.m4a', mimeType: 'audio/mp4', bytes: 1000 },
    thumbnail: null,
    body: { kind: 'voice', durationSec: 3, waveform: '5'.repeat(32) },
  });
});

test('sliding away sends nothing', async () => {
  await holdFor(3);
  await Promise.all([take.end('discard'), take.end('discard'), take.release()]);
  expect([phase(), sentSeconds()]).toEqual(['idle', []]);
});

test('a tap records until Send', async () => {
  await Promise.all([take.press(), take.release()]);
  await jest.advanceTimersByTimeAsync(5 * SECOND_MS);
  await take.end('send');
  expect(sentSeconds()).toEqual([5]);
});

test('a call at 40 s keeps the 40 s for Send or Discard', async () => {
  await holdFor(40);
  microphone().pause();
  await jest.advanceTimersByTimeAsync(10 * SECOND_MS);
  await take.release();
  expect([phase(), sentSeconds()]).toEqual(['kept', []]);
  await take.end('send');
  expect(sentSeconds()).toEqual([40]);
});

test('closing the chat hands over a recording that was kept', async () => {
  await holdFor(7);
  await take.end('keep');
  expect(await take.leave()).toMatchObject({ body: { durationSec: 7 } });
});

test('recording stops at two minutes', async () => {
  await holdFor(MAX_VOICE_SEC + 10);
  expect(phase()).toBe('kept');
  await take.end('send');
  expect(sentSeconds()).toEqual([MAX_VOICE_SEC]);
});

test('a refused microphone records nothing', async () => {
  jest.mocked(requestRecordingPermissionsAsync).mockResolvedValueOnce({ granted: false } as never);
  await holdFor(3);
  await take.release();
  expect(host.onRefused).toHaveBeenCalled();
  expect(microphone().prepareToRecordAsync).not.toHaveBeenCalled();
});

test('a microphone that will not start says so', async () => {
  microphone().prepareToRecordAsync.mockRejectedValueOnce(new Error('Busy'));
  await holdFor(1);
  expect(host.onProblem).toHaveBeenCalledWith(expect.stringContaining('Couldn’t start recording'));
});
