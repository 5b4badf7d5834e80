import type { ReactElement } from 'react';

import { type ColorName, tint } from '@/lib/theme/tokens';

import { Box } from './elements';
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
    <Box
      className="items-center justify-center"
      style={{ width: size, height: size, borderRadius: size / 3, backgroundColor: tint(color, 0.15) }}
    >
      <Icon name={icon} color={color} size={Math.round(size * 0.55)} />
    </Box>
  );
}
