import { Refusal } from '@/domain/refusal';
import { MIN_INTERESTS, type Topic } from '@/domain/topics';
import { amendAccount } from '@/lib/account/session';
import { selectViewer } from '@/lib/account/sessionSlice';
import { SERVER_TIME } from '@/lib/firebase/documents';
import type { AppThunk } from '@/lib/store/store';

export const dropInterest =
  (topic: Topic): AppThunk<Promise<void>> =>
  async (dispatch, getState, { documents }) => {
    const user = selectViewer(getState());
    if (!user) return;
    const interests = user.interests.filter((kept) => kept !== topic);
    if (interests.length < MIN_INTERESTS)
      throw new Refusal('failed-precondition', `You need at least ${MIN_INTERESTS} interests.`);
    await documents.update({ [`users/${user.id}`]: { interests, changedAt: SERVER_TIME } });
    dispatch(amendAccount({ user: { ...user, interests } }));
  };
