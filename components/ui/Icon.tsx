import { memo, type ReactElement } from 'react';

import type { IconName } from '@/lib/theme/iconName';
import { type ColorName, colors } from '@/lib/theme/tokens';

import { Glyph } from './elements';

export type { IconName };

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decorative: the control around it carries the label. */
export const Icon = memo(function Icon({ name, size = 22, color = 'ink' }: IconProps): ReactElement {
  return <Glyph name={name} size={size} color={colors[color]} />;
});
