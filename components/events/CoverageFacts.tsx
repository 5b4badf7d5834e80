import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Txt } from '@/components/ui/Txt';
import { BREAKING_PUBLISHERS } from '@/domain/news/breaking';
import type { NewsCluster } from '@/domain/news/news';
import { burstText, dayAndTime } from '@/lib/events/wording';
import { useLens } from '@/lib/mutes/useLens';
import { useNow } from '@/lib/store/useNow';
import type { ColorName } from '@/lib/theme/tokens';

interface FactProps {
  icon: IconName;
  color: ColorName;
  title: string;
  detail: string;
  at: number;
}

function CoverageFact({ icon, color, title, detail, at }: FactProps): ReactElement {
  return (
    <View className="flex-row items-center gap-3">
      <IconTile icon={icon} color={color} />
      <View className="flex-1">
        <Txt variant="row" weight="strong">
          {title}
        </Txt>
        <Txt variant="meta" color="soft">
          {detail}
        </Txt>
      </View>
      <Txt variant="meta" color="soft" className="self-start pt-0.5 tabular-nums">
        {useNow((now) => dayAndTime(at, now))}
      </Txt>
    </View>
  );
}

/** Who was first, and why it counts as breaking. With a single outlet there is nothing to say. */
export function CoverageFacts({
  event: { publishers, firstAt, breaking },
}: {
  event: NewsCluster;
}): ReactElement | null {
  const lens = useLens();
  const [first, second] = publishers;
  if (!first || !second) return null;
  return (
    <Card testID="coverage-facts" className="gap-3 p-3">
      {breaking && (
        <CoverageFact
          icon="lightning-bolt"
          color="bad"
          title={burstText(breaking)}
          detail={`${BREAKING_PUBLISHERS} within an hour make it breaking`}
          at={breaking.at}
        />
      )}
      <CoverageFact
        icon="flag-variant"
        color="link"
        title={lens({ publishers: [first] }) ? first : 'A source you muted'}
        detail={`First of ${publishers.length} outlets to publish`}
        at={firstAt}
      />
    </Card>
  );
}
