import { type ReactElement, useEffect, useEffectEvent } from 'react';

import { MenuRow } from '@/components/ui/MenuRow';
import { Spinner } from '@/components/ui/Spinner';
import { Txt } from '@/components/ui/Txt';
import { type Town, whereabouts } from '@/domain/places/place';
import { recallTown } from '@/lib/local/lastTown';
import { type LocateFailure, useTownLocator } from '@/lib/local/useTownLocator';
import { useAppDispatch } from '@/lib/store/hooks';

import { openTownPicker } from './openTownPicker';

interface ReportTownFieldProps {
  town: Town | null;
  onChange(town: Town): void;
}

/** A row for a `Card`. Given no town it takes the device's, or else the last one used, or else opens the picker. */
export function ReportTownField({ town, onChange }: ReportTownFieldProps): ReactElement {
  const dispatch = useAppDispatch();
  const { locating, locate } = useTownLocator();
  const needsTown = town === null;

  const settle = useEffectEvent((found: Town | LocateFailure, last: Town | undefined) => {
    if (typeof found !== 'string') return onChange(found);
    if (last) onChange(last);
    // Someone who relies on the device may have travelled since, so they are asked whenever asking can work.
    if (!last || found === 'unavailable' || found === 'noTown') openTownPicker(onChange, found);
  });

  useEffect(() => {
    let wanted = needsTown;
    async function findTown(): Promise<void> {
      const last = await dispatch(recallTown());
      const found = wanted ? await locate() : 'overtaken';
      if (wanted && found !== 'overtaken') settle(found, last?.town);
    }
    void findTown();
    return () => void (wanted = false);
  }, [dispatch, locate, needsTown]);

  const finding = needsTown && locating;
  const prompt = finding ? 'Finding your town…' : 'Choose a town';
  const change = town ? (
    <Txt variant="row" weight="strong" color="link">
      Change
    </Txt>
  ) : undefined;
  return (
    <MenuRow
      icon="map-marker-outline"
      color="alert"
      label={town ? `${town.city}, ${whereabouts(town)}. Change town` : undefined}
      title={town?.city ?? prompt}
      detail={town ? whereabouts(town) : 'Only the town is shown, never your position.'}
      end={finding ? <Spinner label="Finding your town" /> : change}
      onPress={() => openTownPicker(onChange)}
    />
  );
}
