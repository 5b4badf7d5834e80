import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { routes } from '@/domain/routes';
import { type Topic, topicLabel } from '@/domain/topics';
import { TOPIC_LOOK } from '@/lib/theme/topicLook';

export function TopicLink({ topic }: { topic: Topic }): ReactElement {
  const { icon, color } = TOPIC_LOOK[topic];
  return (
    <Tap href={routes.topic(topic)} className="min-h-11 flex-row items-center gap-1">
      <Icon name={icon} color={color} size={15} />
      <Txt variant="small" weight="strong" color="soft">
        {topicLabel(topic)}
      </Txt>
    </Tap>
  );
}
