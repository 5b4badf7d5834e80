import { renderHook } from '@testing-library/react-native';
import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync, setAudioModeAsync } from 'expo-audio';

import { useRecorder } from '@/lib/device/recorder';

jest.mock('@/lib/device/mediaFiles', () => ({ openBytes: async () => ({ size: 1000 }) }));

test('a microphone that is allowed is not asked for again, which on Android would cancel the press', async () => {
  jest.mocked(getRecordingPermissionsAsync).mockResolvedValueOnce({ granted: true } as never);
  expect(await renderHook(useRecorder).result.current.ask()).toBe(true);
  expect(requestRecordingPermissionsAsync).not.toHaveBeenCalled();
});

test('a recording survives its screen closing, which releases the recorder', async () => {
  const { result, unmount } = renderHook(useRecorder);
  await result.current.start();
  unmount();
  expect(await result.current.stop()).toEqual({ uri: 'file:///voice.m4a', mimeType: 'audio/mp4', bytes: 1000 });
  expect(setAudioModeAsync).toHaveBeenLastCalledWith(expect.objectContaining({ allowsRecording: false }));
});
