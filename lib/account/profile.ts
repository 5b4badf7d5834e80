import { handleProblem } from '@/domain/account/handle';
import type { ProfileFields } from '@/domain/account/profile';
import type { Town } from '@/domain/places/place';
import { Refusal } from '@/domain/refusal';
import { SERVER_TIME } from '@/lib/firebase/documents';
import { uploadMedia } from '@/lib/media/uploadMedia';
import type { MediaFile } from '@/lib/services/mediaStore';
import type { AppThunk } from '@/lib/store/store';

import { adoptAccount, amendAccount } from './session';
import { selectViewer, selectViewerId } from './sessionSlice';

/** The photo in a profile form: the stored one, a newly chosen file, or none. */
export type Photo = { key: string } | { file: MediaFile } | null;

const townPath = (uid: string): string => `users/${uid}/private/town`;

/** So that trying again, as after losing a handle, doesn't send the photo again. */
const uploadedKeys = new WeakMap<MediaFile, string>();

const storePhoto =
  (photo: Photo): AppThunk<Promise<string | null>> =>
  async (dispatch) => {
    if (!photo || 'key' in photo) return photo?.key ?? null;
    const key = uploadedKeys.get(photo.file) ?? (await dispatch(uploadMedia(photo.file, 'avatar')));
    uploadedKeys.set(photo.file, key);
    return key;
  };

export const finishOnboarding =
  (fields: ProfileFields, photo: Photo): AppThunk<Promise<void>> =>
  async (dispatch, _getState, { call }) => {
    const photoKey = await dispatch(storePhoto(photo));
    dispatch(adoptAccount(await call('createProfile', { ...fields, photoKey })));
  };

export const saveProfile =
  ({ handle, ...fields }: ProfileFields, photo: Photo): AppThunk<Promise<void>> =>
  async (dispatch, getState, { call, documents }) => {
    const user = selectViewer(getState());
    if (!user) return;
    const edits = { ...fields, photoKey: await dispatch(storePhoto(photo)) };
    if (handle !== user.handle) await call('changeHandle', { handle });
    await documents.update({ [`users/${user.id}`]: { ...edits, changedAt: SERVER_TIME } }).catch((error: unknown) => {
      if (!(error instanceof Refusal)) throw error;
      throw new Refusal(
        error.code,
        'Your profile can’t be changed while it is hidden by moderators or your account is paused.',
      );
    });
    dispatch(amendAccount({ user: { ...user, ...edits, handle } }));
  };

export const loadHomeTown =
  (): AppThunk<Promise<Town | null>> =>
  (_dispatch, getState, { documents }) =>
    documents.get<Town>(townPath(selectViewerId(getState())));

export const saveHomeTown =
  (town: Town | null): AppThunk<Promise<void>> =>
  (_dispatch, getState, { documents }) => {
    const path = townPath(selectViewerId(getState()));
    if (!town) return documents.remove(path);
    const { townId, city, region, country, lat, lng } = town;
    return documents.merge(path, { townId, city, region, country, lat, lng });
  };

/** A hint while typing, or null for a handle that could not be had anyway. Only claiming it settles the matter. */
export const isHandleFree =
  (handle: string): AppThunk<Promise<boolean | null>> =>
  async (_dispatch, getState, { documents }) => {
    if (handleProblem(handle) || handle === selectViewer(getState())?.handle) return null;
    return (await documents.get(`handles/${handle}`)) === null;
  };

/** The name that the sign-in provider knows the person by, as a suggestion. */
export const providerName =
  (): AppThunk<string> =>
  (_dispatch, _getState, { identity }) =>
    identity.current()?.displayName ?? '';
