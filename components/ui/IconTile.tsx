import type { ReactElement } from 'react';
import { View } from 'react-native';

import { type ColorName, tint } from '@/lib/theme/tokens';

import { Icon, type IconName } from './Icon';

export function IconTile({
  icon,
  color = 'link',
  size = 36,
}: {
  icon: IconName;
  color?: ColorName;
  size?: number;
}): ReactElement {
  return (
    <View
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size / 3, backgroundColor: tint(color, 0.15) }}
    >
      <Icon name={icon} color={color} size={Math.round(size * 0.55)} />
    </View>
  );
}
