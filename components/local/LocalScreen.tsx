import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Page } from '@/components/ui/Page';
import { RowsSkeleton } from '@/components/ui/Skeleton';
import { Txt } from '@/components/ui/Txt';
import { LOCAL_RADIUS_KM } from '@/domain/local/local';
import { useLocalTown } from '@/lib/local/useLocalTown';
import type { TownLocator } from '@/lib/local/useTownLocator';

import { LocalHeader } from './LocalHeader';
import { LocalList } from './LocalList';
import { TownPicker } from './TownPicker';

function ChooseTown({ locator }: { locator: TownLocator }): ReactElement {
  return (
    <>
      <View className="gap-1 px-4 py-3">
        <Txt variant="heading" role="heading" aria-level={2}>
          Which town is yours?
        </Txt>
        <Txt variant="row" color="soft">
          See reports and news from within {LOCAL_RADIUS_KM} km.
        </Txt>
      </View>
      <TownPicker locator={locator} />
    </>
  );
}

export function LocalScreen(): ReactElement {
  const { town, locator } = useLocalTown();
  return (
    <Page title="Local">
      {town ? <LocalList town={town} /> : <LocalHeader />}
      {town === undefined && <RowsSkeleton />}
      {town === null && <ChooseTown locator={locator} />}
    </Page>
  );
}
