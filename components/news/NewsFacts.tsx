import type { ReactElement } from 'react';

import { Box } from '@/components/ui/elements';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Txt } from '@/components/ui/Txt';
import type { NewsCluster } from '@/domain/news/news';
import { counted } from '@/lib/format/count';

import { BreakingPill } from './BreakingPill';

function Fact({ icon, text }: { icon: IconName; text: string }): ReactElement {
  return (
    <Box className="max-w-full flex-row items-center gap-1">
      <Icon name={icon} size={15} color="faint" />
      <Txt variant="small" color="soft" numberOfLines={1} className="shrink">
        {text}
      </Txt>
    </Box>
  );
}

/** Whether a story is breaking, how many outlets carry it, and where it happened. `note` follows the place. */
export function NewsFacts({ cluster, note }: { cluster: NewsCluster; note?: string }): ReactElement {
  const where = [cluster.place?.city ?? cluster.place?.country, note].filter(Boolean).join(' · ');
  return (
    <Box className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
      <BreakingPill cluster={cluster} />
      <Fact icon="newspaper-variant-multiple-outline" text={counted(cluster.publishers.length, 'source')} />
      {where ? <Fact icon="map-marker-outline" text={where} /> : null}
    </Box>
  );
}
