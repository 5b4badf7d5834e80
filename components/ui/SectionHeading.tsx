import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { classes } from './classes';
import { Txt } from './Txt';

/** Small spaced capitals over a group, with room for a count or an action at the far end. */
export function SectionHeading({
  title,
  children,
  className,
}: {
  title: string;
  children?: ReactNode;
  className?: string;
}): ReactElement {
  return (
    <View className={classes('flex-row items-center justify-between gap-3', className)}>
      <Txt variant="label" color="soft" role="heading" aria-level={2} className="shrink">
        {title}
      </Txt>
      {children}
    </View>
  );
}
