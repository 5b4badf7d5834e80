import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Hands a video itself, rather than a link, to the system's share sheet. Null where that can't be done. */
export const shareVideo: ((url: string) => Promise<void>) | null = async (url) => {
  // The sheet takes only a local file. The receiving app may read it later, so it stays until the next share.
  const file = await File.downloadFileAsync(url, new File(Paths.cache, 'Wrenwire Reel.mp4'), { idempotent: true });
  await shareAsync(file.uri, { mimeType: 'video/mp4', UTI: 'public.movie' });
};
