import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { type ColorName, colors } from '@/lib/theme/tokens';

export function Spinner({
  label = 'Loading',
  color = 'link',
  large,
}: {
  label?: string;
  color?: ColorName;
  large?: boolean;
}): ReactElement {
  return <ActivityIndicator aria-label={label} color={colors[color]} size={large ? 'large' : 'small'} />;
}
