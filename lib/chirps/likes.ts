import { likePath, type LikeTargetType, repostPath } from '@/domain/marks';
import { selectViewerId } from '@/lib/account/sessionSlice';
import { selectCountWithMark, selectIsMarked, wishMark } from '@/lib/marks/marks';
import { useAppDispatch, useAppSelector } from '@/lib/store/hooks';
import type { AppThunk } from '@/lib/store/store';

export const toggleLike =
  (targetType: LikeTargetType, targetId: string): AppThunk =>
  (dispatch, getState) => {
    const userId = selectViewerId(getState());
    const path = likePath(userId, targetId);
    const wish = selectIsMarked(getState(), path)
      ? { fields: null, failure: 'Couldn’t remove your like.' }
      : { fields: { userId, targetType, targetId }, failure: 'Couldn’t like that.' };
    dispatch(wishMark({ path, ...wish }));
  };

export const toggleRepost =
  (chirpId: string): AppThunk =>
  (dispatch, getState) => {
    const authorId = selectViewerId(getState());
    const path = repostPath(authorId, chirpId);
    const wish = selectIsMarked(getState(), path)
      ? { fields: null, failure: 'Couldn’t undo your repost.' }
      : { fields: { authorId, repostOfId: chirpId }, failure: 'Couldn’t repost that.' };
    dispatch(wishMark({ path, ...wish }));
  };

function useMark(pathOf: typeof likePath, targetId: string, serverCount: number): [on: boolean, count: number] {
  const path = pathOf(useAppSelector(selectViewerId), targetId);
  return [
    useAppSelector((state) => selectIsMarked(state, path)),
    useAppSelector((state) => selectCountWithMark(state, path, serverCount)),
  ];
}

/** The viewer's like of something, and its count with their latest tap applied. */
export function useLike(
  targetType: LikeTargetType,
  targetId: string,
  serverCount: number,
): { liked: boolean; count: number; toggle(): void } {
  const dispatch = useAppDispatch();
  const [liked, count] = useMark(likePath, targetId, serverCount);
  return { liked, count, toggle: () => dispatch(toggleLike(targetType, targetId)) };
}

export function useRepost(chirpId: string, serverCount: number): { reposted: boolean; count: number; toggle(): void } {
  const dispatch = useAppDispatch();
  const [reposted, count] = useMark(repostPath, chirpId, serverCount);
  return { reposted, count, toggle: () => dispatch(toggleRepost(chirpId)) };
}
