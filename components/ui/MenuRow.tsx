import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import type { ColorName } from '@/lib/theme/tokens';

import { classes } from './classes';
import { Icon, type IconName } from './Icon';
import { IconTile } from './IconTile';
import { Tap, type TapProps } from './Tap';
import { Txt } from './Txt';

interface MenuRowProps extends Omit<TapProps, 'children'> {
  icon: IconName;
  title: string;
  detail?: string;
  color?: ColorName;
  /** Takes the chevron's place. */
  end?: ReactNode;
}

/** A row of a settings-style group. Put rows in a `Card`. */
export function MenuRow({ icon, title, detail, color, end, ...props }: MenuRowProps): ReactElement {
  return (
    <Tap
      className={classes(
        'min-h-[60px] flex-row items-center gap-3 px-4 py-3 web:hover:bg-hover',
        props.disabled && 'opacity-50',
      )}
      {...props}
    >
      <IconTile icon={icon} color={color} />
      <View className="flex-1">
        <Txt weight="strong">{title}</Txt>
        {detail ? (
          <Txt variant="small" color="soft">
            {detail}
          </Txt>
        ) : null}
      </View>
      {end === undefined ? <Icon name="chevron-right" color="faint" size={20} /> : end}
    </Tap>
  );
}

/** A row that is itself the switch, so that the whole of it can be tapped. */
export function SwitchRow({
  value,
  onChange,
  ...row
}: Omit<MenuRowProps, 'end'> & { value: boolean; onChange(value: boolean): void }): ReactElement {
  const toggle = (
    <View
      className={classes(
        'h-7 w-12 justify-center rounded-full border px-0.5',
        value ? 'items-end border-accent bg-accent' : 'items-start border-faint bg-raised',
      )}
    >
      <View className={classes('h-[22px] w-[22px] rounded-full', value ? 'bg-white' : 'bg-faint')} />
    </View>
  );
  return (
    <MenuRow
      role="switch"
      label={row.title}
      accessibilityHint={row.detail}
      aria-checked={value}
      onPress={() => onChange(!value)}
      end={toggle}
      {...row}
    />
  );
}
