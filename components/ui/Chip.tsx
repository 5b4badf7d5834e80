import type { ReactElement } from 'react';

import { classes } from './classes';
import { Box } from './elements';
import { Icon, type IconName } from './Icon';
import { Tap, type TapProps } from './Tap';
import { Txt } from './Txt';

interface ChipProps extends Omit<TapProps, 'children'> {
  title: string;
  icon?: IconName;
  /** Given either way, it makes the chip a checkbox. */
  selected?: boolean;
}

export function Chip({ title, icon, selected, ...props }: ChipProps): ReactElement {
  return (
    <Tap
      role={selected === undefined ? undefined : 'checkbox'}
      aria-checked={selected}
      className="min-h-11 max-w-full justify-center rounded-full"
      {...props}
    >
      <Box
        className={classes(
          'min-h-9 flex-row items-center gap-1.5 rounded-full border px-3.5',
          selected ? 'border-accent bg-accent' : 'border-white/15 bg-white/[0.07]',
        )}
      >
        {icon && <Icon name={icon} size={16} color={selected ? 'page' : 'soft'} />}
        <Txt variant="row" weight="strong" color={selected ? 'page' : 'ink'} numberOfLines={1} className="shrink">
          {title}
        </Txt>
      </Box>
    </Tap>
  );
}
