import { createContext, useContext } from 'react';

import type { Lens } from '@/domain/people/lens';
import { NONE_LIFTED, selectLiftedLens } from '@/lib/people/lens';
import { useAppSelector } from '@/lib/store/hooks';

/** The ids of the mutes that the viewer has chosen to look past, for what is inside a `MuteGate`. */
export const LiftedMutes = createContext(NONE_LIFTED);

/** The lens of a list that can be inside a `MuteGate`. */
export function useLens(): Lens {
  const liftedIds = useContext(LiftedMutes);
  return useAppSelector((state) => selectLiftedLens(state, liftedIds));
}
