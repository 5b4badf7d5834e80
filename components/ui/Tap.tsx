import type { ReactElement, ReactNode, Ref } from 'react';
import { Pressable, type PressableProps, type View } from 'react-native';

import { type Haptic, haptic } from '@/lib/device/haptics';
import { linkProps } from '@/lib/device/linkProps';
import { spaceKeyProps } from '@/lib/device/spaceKey';

import { classes } from './classes';

export interface TapProps extends Omit<PressableProps, 'onPress' | 'children'> {
  ref?: Ref<View>;
  children?: ReactNode;
  /** An app path or a web address, which makes this a link. */
  href?: string;
  /** What a screen reader says, when the text inside is not enough. */
  label?: string;
  feel?: Haptic | null;
  onPress?(): void;
}

/** Everything tappable is built on this. Never put one inside another: on web that is a button in a button. */
export function Tap({ href, label, feel = 'light', onPress, role, className, ...props }: TapProps): ReactElement {
  function press(): void {
    if (feel) haptic(feel);
    onPress?.();
  }
  const behaviour = href ? linkProps(href, press) : ({ role: 'button', onPress: press } as const);
  return (
    <Pressable
      {...behaviour}
      {...spaceKeyProps(role, press)}
      role={role ?? behaviour.role}
      aria-label={label}
      className={classes('active:opacity-70', className)}
      {...props}
    />
  );
}
