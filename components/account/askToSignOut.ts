import { askToConfirm } from '@/components/ui/sheets';
import { signOut } from '@/lib/account/leave';
import { selectUploads } from '@/lib/chat/attachments';
import { counted } from '@/lib/format/count';
import { selectOutbox } from '@/lib/outbox/outboxSlice';
import type { AppThunk } from '@/lib/store/store';

export const askToSignOut =
  (): AppThunk<Promise<void>> =>
  async (dispatch, getState, { local }) => {
    // Straight after a start, the outbox is still being read from the device, which answers in order.
    await local.readOutbox();
    const unsent = selectOutbox(getState()).length + selectUploads(getState()).length;
    const warning = unsent > 0 ? `You have ${counted(unsent, 'unsent item')}, which will be lost. ` : '';
    const message = `${warning}Your drafts and saved items will be removed from this device.`;
    if (await askToConfirm({ title: 'Sign out?', message, confirm: 'Sign out', destructive: unsent > 0 }))
      await dispatch(signOut());
  };
