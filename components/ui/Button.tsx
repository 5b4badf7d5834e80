import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { colors } from '@/lib/theme/tokens';

import { classes } from './classes';
import { Box } from './elements';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Txt } from './Txt';

const LOOKS = {
  main: ['border-transparent bg-accent', 'page'],
  quiet: ['border-white/15 bg-white/[0.07]', 'ink'],
  danger: ['border-bad/40 bg-bad/10', 'bad'],
  text: ['border-transparent', 'link'],
  disabled: ['border-transparent bg-white/10', 'soft'],
} as const;

interface ButtonProps extends Omit<TapProps, 'children'> {
  title: string;
  look?: Exclude<keyof typeof LOOKS, 'disabled'>;
  /** A shorter pill inside the same 44-point target. */
  small?: boolean;
  icon?: IconName;
  busy?: boolean;
}

export function Button({
  title,
  look = 'main',
  small,
  icon,
  busy,
  disabled,
  className,
  ...props
}: ButtonProps): ReactElement {
  const [surface, color] = LOOKS[disabled ? 'disabled' : look];
  return (
    <Tap
      disabled={disabled || busy}
      aria-busy={busy}
      className={classes('min-h-11 justify-center rounded-full', className)}
      {...props}
    >
      <Box
        className={classes(
          'flex-row items-center justify-center gap-2 rounded-full border',
          small ? 'min-h-9 px-4' : 'min-h-[50px] px-5',
          surface,
        )}
      >
        {busy ? (
          <ActivityIndicator aria-hidden size="small" color={colors[color]} />
        ) : (
          icon && <Icon name={icon} size={small ? 16 : 20} color={color} />
        )}
        <Txt variant={small ? 'row' : 'control'} weight="strong" color={color} className="shrink text-center">
          {title}
        </Txt>
      </Box>
    </Tap>
  );
}
