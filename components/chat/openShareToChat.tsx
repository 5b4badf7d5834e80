import { lazyScreen } from '@/components/shell/lazyScreen';
import { openSheet } from '@/components/ui/sheets';
import type { MessageBody } from '@/domain/chat/message';

const ShareSheet = lazyScreen(async () => (await import('./screens')).ShareToChatSheet);

export function openShareToChat(shared: { chirpId: string } | { reelId: string }): void {
  const body: MessageBody =
    'chirpId' in shared
      ? { kind: 'chirpShare', sharedId: shared.chirpId }
      : { kind: 'reelShare', sharedId: shared.reelId };
  openSheet({ title: 'Share to chat', tall: true, render: (close) => <ShareSheet body={body} onSent={close} /> });
}
