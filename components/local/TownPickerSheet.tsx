import type { ReactElement } from 'react';

import type { Town } from '@/domain/places/place';
import { type LocateFailure, useTownLocator } from '@/lib/local/useTownLocator';

import { TownPicker } from './TownPicker';

interface TownPickerSheetProps {
  reason: LocateFailure | null;
  onPick(town: Town): void;
}

export function TownPickerSheet({ reason, onPick }: TownPickerSheetProps): ReactElement {
  const locator = useTownLocator();
  const failure = locator.locating ? null : (locator.failure ?? reason);
  return <TownPicker autoFocus locator={{ ...locator, failure }} onPick={onPick} />;
}
