import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { CARD_FRAME } from '@/components/ui/Card';
import { classes } from '@/components/ui/classes';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { distinct } from '@/domain/collections';
import { routes } from '@/domain/routes';
import type { Trends } from '@/domain/search/trends';
import { type Topic, topicLabel, TOPICS } from '@/domain/topics';
import { counted } from '@/lib/format/count';
import { tint } from '@/lib/theme/tokens';
import { TOPIC_LOOK } from '@/lib/theme/topicLook';
import { useShellWidth } from '@/lib/theme/useShellWidth';

function TopicTile({ topic, count }: { topic: Topic; count?: number }): ReactElement {
  const { icon, color } = TOPIC_LOOK[topic];
  return (
    <Tap
      href={routes.topic(topic)}
      className={classes(CARD_FRAME, 'min-h-[112px] min-w-[120px] grow justify-between gap-3 p-3')}
    >
      <LinearGradient
        colors={[tint(color, 0.36), tint(color, 0.03)]}
        start={{ x: 0, y: 0 }}
        end={{ x: 0.6, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      <Icon name={icon} color={color} size={28} />
      <View>
        <Txt variant="row" weight="heavy">
          {topicLabel(topic)}
        </Txt>
        <Txt variant="meta" color="soft">
          {count ? counted(count, 'Chirp') : 'Browse'}
        </Txt>
      </View>
    </Tap>
  );
}

/** Every topic, the trending ones first: a rail to swipe on a phone, and a grid where there is a mouse and room. */
export function TopicRail({ trends }: { trends: Trends['topics'] }): ReactElement {
  const tiles = distinct([...trends.map(({ tag }) => tag), ...TOPICS]).map((topic) => (
    <TopicTile key={topic} topic={topic} count={trends.find(({ tag }) => tag === topic)?.count24h} />
  ));
  if (useShellWidth() !== 'phone') return <View className="flex-row flex-wrap gap-2.5 px-4">{tiles}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName="gap-2.5 px-4"
    >
      {tiles}
    </ScrollView>
  );
}
