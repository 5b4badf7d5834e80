import type { ReactElement } from 'react';

import type { ColorName } from '@/lib/theme/tokens';

import { classes } from './classes';
import { Box } from './elements';
import { Glass } from './Glass';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';

const SURFACES = {
  bare: 'web:hover:bg-white/5',
  framed: 'border border-white/15 bg-white/[0.07]',
  accent: 'bg-accent',
  glass: '',
};

interface IconButtonProps extends Omit<TapProps, 'children'> {
  icon: IconName;
  label: string;
  look?: keyof typeof SURFACES;
  color?: ColorName;
  size?: number;
}

export function IconButton({
  icon,
  look = 'bare',
  color,
  size = 22,
  className,
  ...props
}: IconButtonProps): ReactElement {
  const Surface = look === 'glass' ? Glass : Box;
  return (
    <Tap
      className={classes(
        'h-11 w-11 items-center justify-center rounded-full',
        props.disabled && 'opacity-40',
        className,
      )}
      {...props}
    >
      <Surface className={classes('h-10 w-10 items-center justify-center rounded-full', SURFACES[look])}>
        <Icon name={icon} size={size} color={color ?? (look === 'accent' ? 'page' : 'ink')} />
      </Surface>
    </Tap>
  );
}
