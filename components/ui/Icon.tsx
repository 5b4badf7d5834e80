import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons';
import { memo, type ReactElement } from 'react';

import { type ColorName, colors } from '@/lib/theme/tokens';

export type IconName = MaterialDesignIconsIconName;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Always decorative: the control around it carries the label. Its box is fixed, so nothing moves when the font arrives. */
export const Icon = memo(function Icon({ name, size = 22, color = 'ink' }: IconProps): ReactElement {
  return (
    <MaterialDesignIcons
      aria-hidden
      name={name}
      size={size}
      color={colors[color]}
      style={{ width: size, height: size, lineHeight: size }}
    />
  );
});
