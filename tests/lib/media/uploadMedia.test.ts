import { MAX_MEDIA_BYTES, NO_MEDIA_STORE } from '@/domain/media/limits';
import { UPLOAD_NEEDS_CONNECTION, uploadMedia } from '@/lib/media/uploadMedia';
import { connectionChanged } from '@/lib/store/watchDevice';
import { createTestApp } from '@/tests/support/testApp';

const file = { uri: 'file:///clip.mp4', mimeType: 'video/mp4', bytes: 1000 };

const appWith = (upload) => createTestApp({ services: { media: { upload, urlFor: jest.fn(), remove: jest.fn() } } });

afterEach(() => jest.useRealTimers());

test('nothing is sent with no store, past the limit, or offline, and each says why', async () => {
  await expect(createTestApp().dispatch(uploadMedia(file, 'chat'))).rejects.toThrow(NO_MEDIA_STORE);

  const upload = jest.fn();
  const { dispatch } = appWith(upload);
  await expect(dispatch(uploadMedia({ ...file, bytes: MAX_MEDIA_BYTES.chat + 1 }, 'chat'))).rejects.toThrow('25 MB');
  dispatch(connectionChanged(false));
  await expect(dispatch(uploadMedia(file, 'chat'))).rejects.toThrow(UPLOAD_NEEDS_CONNECTION);
  expect(upload).not.toHaveBeenCalled();
});

test('a slow upload goes on, and one that stands still for a minute fails', async () => {
  const upload = jest.fn(
    (_file, _kind, { signal }) => new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );
  const { dispatch } = appWith(upload);
  jest.useFakeTimers();
  const outcome = dispatch(uploadMedia(file, 'reel')).catch((error) => error.message);
  const { signal, onProgress } = upload.mock.calls[0][2];

  for (const share of [0.1, 0.2, 0.3]) {
    jest.advanceTimersByTime(50_000);
    onProgress(share);
  }
  expect(signal.aborted).toBe(false);
  jest.advanceTimersByTime(60_000);
  expect(await outcome).toMatch('The upload didn’t finish');
});
