import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CARD_FRAME } from '@/components/ui/Card';
import { classes } from '@/components/ui/classes';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { LOCAL_RADIUS_KM } from '@/domain/local/local';
import { type Town, whereabouts } from '@/domain/places/place';
import type { LocalItem } from '@/lib/local/useLocalItems';

import { openTownPicker } from './openTownPicker';
import { RangeDial } from './RangeDial';

export function TownCard({ town, items }: { town: Town; items: readonly LocalItem[] }): ReactElement {
  const range = `Within ${LOCAL_RADIUS_KM} km of`;
  return (
    <Tap
      accessibilityHint="Choose another town"
      className={classes(CARD_FRAME, 'flex-row items-center gap-3.5 p-3 pr-4 web:hover:bg-raised')}
      onPress={() => openTownPicker()}
    >
      <RangeDial items={items} />
      <View className="flex-1 gap-0.5">
        <Txt variant="label" color="soft">
          {range}
        </Txt>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Txt variant="title" numberOfLines={2}>
            {town.city}
          </Txt>
          <Txt variant="small" weight="strong" color="link">
            Change
          </Txt>
        </View>
        <Txt variant="small" color="soft" numberOfLines={1}>
          {whereabouts(town)}
        </Txt>
      </View>
    </Tap>
  );
}
