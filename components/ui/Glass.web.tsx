import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { classes } from './classes';

export function Glass({ className, ...props }: ViewProps): ReactElement {
  return (
    <View
      className={classes('overflow-hidden border border-white/15 bg-black/55 backdrop-blur-md', className)}
      {...props}
    />
  );
}
