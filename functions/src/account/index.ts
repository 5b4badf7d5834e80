import type { Feature } from '@/functions/src/core/feature';

import { createProfile } from './createProfile';
import { getAccount } from './getAccount';
import { changeHandle } from './handles';
import { removeReplacedPhoto, usesPhoto } from './photos';
import { trimProfile } from './trimProfile';

export const account: Feature = {
  calls: { getAccount, createProfile, changeHandle },
  triggers: { trimProfile, removeReplacedPhoto },
  usesMedia: { avatar: usesPhoto },
};
