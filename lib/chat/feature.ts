import type { Stop } from '@/lib/firebase/documents';
import { listenOnceLoaded } from '@/lib/firebase/keepListening';
import type { AppFeature } from '@/lib/store/appFeature';
import type { AppThunk } from '@/lib/store/store';

import { announceArrivals, keepBadge } from './alerts';
import { keepCaughtUp } from './catchUp';
import { watchChatList } from './chatList';
import { watchChatMutes } from './mutes';
import { watchOwnReceipts } from './receipts';
import { keepReceiptsWritten } from './receiptWriter';
import { keepChatsSaved, restoreChats } from './savedChats';
import { messageCourier } from './sendMessage';

/** The list's listener comes last, since its first answer sets the others going. */
const WATCHERS: readonly ((uid: string) => AppThunk<Stop>)[] = [
  keepChatsSaved,
  keepCaughtUp,
  keepReceiptsWritten,
  keepBadge,
  announceArrivals,
  watchOwnReceipts,
  watchChatMutes,
  watchChatList,
];

export const chat: AppFeature = {
  couriers: { message: messageCourier },
  watch: (uid) => (dispatch) =>
    listenOnceLoaded(
      () => dispatch(restoreChats()),
      () => {
        const stops = WATCHERS.map((watch) => dispatch(watch(uid)));
        return () => stops.forEach((stop) => stop());
      },
    ),
};
