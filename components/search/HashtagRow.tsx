import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { IconTile } from '@/components/ui/IconTile';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { routes } from '@/domain/routes';
import type { HashtagCount } from '@/domain/search/calls';
import { counted } from '@/lib/format/count';

export function HashtagRow({
  tag,
  count,
  start = <IconTile icon="pound" size={40} />,
  end = <Icon name="chevron-right" color="faint" size={20} />,
}: HashtagCount & { start?: ReactNode; end?: ReactNode }): ReactElement {
  const chirps = counted(count, 'Chirp');
  return (
    <Tap
      href={routes.hashtag(tag)}
      className="min-h-[60px] flex-row items-center gap-3 px-4 py-2.5 web:hover:bg-white/[0.03]"
    >
      {start}
      <View className="flex-1">
        <Txt variant="control" numberOfLines={1}>
          #{tag}
        </Txt>
        <Txt variant="small" color="soft">
          {chirps}
        </Txt>
      </View>
      {end}
    </Tap>
  );
}
