import axios from 'axios';
import { getNetworkStateAsync } from 'expo-network';

import { isPublicMediaKey } from '@/domain/media/media';
import type { Identity } from '@/lib/firebase/identity';
import { REQUEST_TIMEOUT_MS } from '@/lib/firebase/timeout';
import type { MediaStore } from '@/lib/services/mediaStore';

import { fileUrl, MEDIA_URL } from './addresses';
import { deviceFiles } from './deviceFiles';

/** The app's half of the stand-in. It keeps each file, and hands it to the file server for other devices and the jobs. */
export function createLocalMediaStore(identity: Pick<Identity, 'token' | 'watch'>, mediaUrl = MEDIA_URL): MediaStore {
  const http = axios.create({ timeout: REQUEST_TIMEOUT_MS });
  const signed = async (): Promise<Record<string, string>> => ({ Authorization: `Bearer ${await identity.token()}` });
  identity.watch((uid) => uid === null && deviceFiles.forget());

  return {
    async upload(file, kind, options = {}) {
      // The file server is on this computer, and would answer even in airplane mode.
      if ((await getNetworkStateAsync()).isConnected === false) throw new Error('There is no connection.');
      const headers = { ...(await signed()), 'Content-Type': file.mimeType };
      const key = await deviceFiles.send(file, `${mediaUrl}/uploads/${kind}`, headers, options);
      await deviceFiles.keep(key, file);
      return key;
    },
    async urlFor(key) {
      if (isPublicMediaKey(key)) return fileUrl(key, mediaUrl);
      return (
        deviceFiles.find(key) ?? (await http.get<string>(`${mediaUrl}/links/${key}`, { headers: await signed() })).data
      );
    },
    async remove(key) {
      await http.delete(fileUrl(key, mediaUrl), { headers: await signed() });
      deviceFiles.forget(key);
    },
  };
}
