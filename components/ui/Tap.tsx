import type { ReactElement } from 'react';

import { type Haptic, haptic } from '@/lib/device/haptics';

import { classes } from './classes';
import { Control } from './elements';
import type { ControlProps } from './elements/props';

export interface TapProps extends ControlProps {
  /** What a screen reader says, when the text inside is not enough. */
  label?: string;
  feel?: Haptic | null;
}

/** Everything tappable is built on this. Never put one inside another: on web that is a button in a button. */
export function Tap({ label, feel = 'light', onPress, className, ...props }: TapProps): ReactElement {
  function press(): void {
    if (feel) haptic(feel);
    onPress?.();
  }
  return <Control aria-label={label} className={classes('active:opacity-70', className)} onPress={press} {...props} />;
}
