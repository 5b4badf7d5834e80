import { type ReactElement, useState } from 'react';
import { Linking, Platform, ScrollView, View } from 'react-native';

import { LoadFailure } from '@/components/shell/LoadFailure';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { MenuRow } from '@/components/ui/MenuRow';
import { Notice } from '@/components/ui/Notice';
import { SearchField } from '@/components/ui/SearchField';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { Spinner } from '@/components/ui/Spinner';
import { Txt } from '@/components/ui/Txt';
import { MAX_TOWN_QUERY_LENGTH, type Town, whereabouts } from '@/domain/places/place';
import { rememberTown } from '@/lib/local/lastTown';
import type { LocateFailure, TownLocator } from '@/lib/local/useTownLocator';
import { useTownSearch } from '@/lib/local/useTownSearch';
import { useAppDispatch } from '@/lib/store/hooks';

const FAILURES: Record<LocateFailure, string> = {
  refused: 'Location is off for Wrenwire. Type your town.',
  unavailable: 'This device couldn’t tell where it is. Type your town.',
  noTown: 'There’s no town close to you. Type the nearest one.',
  unreachable: 'Finding your town needs a connection.',
};

interface TownPickerProps {
  locator: TownLocator;
  autoFocus?: boolean;
  /** By then the town is also remembered as the last one used. */
  onPick?(town: Town): void;
}

function DeviceChoice({ locator: { locating, failure, locate }, onPick }: TownPickerProps): ReactElement {
  async function findTown(): Promise<void> {
    const outcome = await locate();
    if (typeof outcome !== 'string') onPick?.(outcome);
  }
  const settings = failure === 'refused' && Platform.OS !== 'web' && (
    <Button small look="text" title="Settings" onPress={() => void Linking.openSettings()} />
  );
  return (
    <>
      {failure && <Notice message={FAILURES[failure]} action={settings} className="mx-4 my-1" />}
      <MenuRow
        icon="crosshairs-gps"
        title={locating ? 'Finding your town…' : 'Use my location'}
        detail="Only the town is kept, never your position."
        aria-busy={locating}
        end={locating ? <Spinner label="Finding your town" /> : null}
        onPress={locating ? undefined : findTown}
      />
    </>
  );
}

export function TownPicker({ locator, autoFocus, onPick }: TownPickerProps): ReactElement {
  const dispatch = useAppDispatch();
  const [typed, setTyped] = useState('');
  const { answer, retry } = useTownSearch(typed);

  function pick(town: Town): void {
    dispatch(rememberTown({ town, source: 'picked' }));
    onPick?.(town);
  }

  function choices(): ReactElement | ReactElement[] {
    if (typed.trim() === '') return <DeviceChoice locator={locator} onPick={onPick} />;
    if (!answer) return <RowsSkeleton rows={3} lines={1} />;
    if (answer.error) return <LoadFailure message={answer.error} onRetry={retry} />;
    if (answer.towns.length === 0) {
      const advice = 'Check the spelling, or try a bigger town nearby.';
      return <EmptyState icon="map-search-outline" title={`No town called “${answer.query}”`} message={advice} />;
    }
    return answer.towns.map((town) => (
      <MenuRow
        key={town.townId}
        icon="map-marker-outline"
        color="soft"
        label={`${town.city}, ${whereabouts(town)}`}
        title={town.city}
        detail={whereabouts(town)}
        end={null}
        onPress={() => pick(town)}
      />
    ));
  }

  return (
    <View className="flex-1">
      <View className="px-4 pb-2 pt-1">
        <SearchField
          label="Town or city"
          placeholder="Town or city"
          autoFocus={autoFocus}
          maxLength={MAX_TOWN_QUERY_LENGTH}
          value={typed}
          onChangeText={setTyped}
        />
      </View>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
        <View className="grow">{choices()}</View>
        <Txt variant="meta" color="faint" className="p-4 text-center">
          Town names from GeoNames, CC BY 4.0
        </Txt>
      </ScrollView>
    </View>
  );
}
