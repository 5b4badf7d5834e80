import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import type { Drafts } from '@/lib/chirps/useDrafts';
import { quoted } from '@/lib/format/quoted';

/** The way back to an unfinished reply or link, whose thread or story may be hard to find again after a restart. */
export function OtherDrafts({ drafts, except }: { drafts: Drafts; except: string }): ReactElement | null {
  const others = Object.entries(drafts).filter(([path]) => path !== except);
  if (others.length === 0) return null;
  return (
    <View className="gap-2">
      <SectionHeading title="Drafts" />
      <Card>
        {others.map(([path, { text, replyToId }]) => (
          <Tap
            key={path}
            label={`Continue draft: ${text}`}
            className="min-h-12 flex-row items-center gap-3 px-4 web:hover:bg-hover"
            onPress={() => router.replace(path)}
          >
            <Icon name={replyToId ? 'reply' : 'feather'} size={18} color="soft" />
            <Txt variant="row" directionOf={text} numberOfLines={1} className="flex-1">
              {quoted(text)}
            </Txt>
            <Icon name="chevron-right" size={20} color="faint" />
          </Tap>
        ))}
      </Card>
    </View>
  );
}
