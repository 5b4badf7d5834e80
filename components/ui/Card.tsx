import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { classes } from './classes';

/** The card's frame, for a `Tap` that is itself the card. */
export const CARD_FRAME = 'overflow-hidden rounded-2xl border border-line bg-card';

export function Card({ className, ...props }: ViewProps): ReactElement {
  return <View className={classes(CARD_FRAME, className)} {...props} />;
}
