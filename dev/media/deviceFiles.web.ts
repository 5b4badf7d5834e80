import axios from 'axios';

import type { DeviceFiles } from './deviceFiles';

/** A browser has no document directory, so the file server's copy is the only one. */
export const deviceFiles: DeviceFiles = {
  async send({ uri }, url, headers, { onProgress, signal }) {
    const blob = await (await fetch(uri)).blob();
    const { data } = await axios.post<string>(url, blob, {
      headers,
      signal,
      onUploadProgress: ({ loaded }) => onProgress?.(loaded / blob.size),
    });
    return data;
  },
  keep: async () => undefined,
  find: () => null,
  forget: () => undefined,
};
