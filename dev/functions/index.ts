import '@/dev/emulatorEnv';

import { devContext } from '@/dev/devContext';
import { toCloudFunctions } from '@/functions/src/core/cloudFunctions';

export const wrenwire = toCloudFunctions(devContext());
