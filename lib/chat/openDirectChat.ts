import { routes } from '@/domain/routes';
import { goTo } from '@/lib/device/navigation';
import type { AppThunk } from '@/lib/store/store';
import { attempt } from '@/lib/store/useAttempt';

import { ensureDirectChat } from './conversations';

/** Goes to the viewer's chat with someone, or says in a toast why not. Resolves to whether it did. */
export const openDirectChat = (userId: string): AppThunk<Promise<boolean>> =>
  attempt(async (dispatch) => goTo(routes.chat(await dispatch(ensureDirectChat(userId)))));
