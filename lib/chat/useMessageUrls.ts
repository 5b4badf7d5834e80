import { useState } from 'react';

import type { Message } from '@/domain/chat/message';
import { type Loaded, useLoad } from '@/lib/store/usePages';

import { fetchUrls, type FileUrls } from './attachments';

/** Asks once, since a message's files stay the same from upload to delivery. Key the component by the message's id. */
export function useMessageUrls(message: Message): Loaded<FileUrls> {
  const [request] = useState(() => fetchUrls(message));
  return useLoad(request);
}
