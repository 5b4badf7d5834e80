import { usePathname } from 'expo-router';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from '@/components/ui/Button';
import { classes } from '@/components/ui/classes';
import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { WrenMark } from '@/components/ui/WrenMark';
import { routes } from '@/domain/routes';

import { type Destination, SIDE_DESTINATIONS, useUnread } from './destinations';

function SideLink({ destination, labelled }: { destination: Destination; labelled: boolean }): ReactElement {
  const path = usePathname();
  const active =
    path === destination.href || (destination.section !== undefined && path.startsWith(destination.section));
  const { count, label } = useUnread(destination);
  return (
    <Tap
      href={destination.href}
      label={label}
      aria-current={active ? 'page' : undefined}
      className={classes(
        'min-h-12 flex-row items-center gap-3 rounded-xl px-3.5',
        active ? 'bg-white/10' : 'web:hover:bg-white/5',
      )}
    >
      <Icon name={active ? destination.activeIcon : destination.icon} color={active ? 'link' : 'soft'} size={24} />
      {labelled && (
        <Txt weight="strong" color={active ? 'ink' : 'soft'} numberOfLines={1} className="flex-1">
          {destination.title}
        </Txt>
      )}
      <CountBadge count={count} className={labelled ? undefined : 'absolute right-1 top-1'} />
    </Tap>
  );
}

/** The navigation of wide screens: a sidebar when `labelled`, otherwise a rail of icons. */
export function SideNav({ labelled }: { labelled: boolean }): ReactElement {
  const { top } = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      aria-label="Main"
      className={classes('border-r border-line bg-rail', labelled ? 'w-[248px]' : 'w-[77px]')}
      style={{ paddingTop: top }}
    >
      <ScrollView contentContainerClassName="gap-1 p-3">
        <View className="mb-2 min-h-12 flex-row items-center gap-2 px-2">
          <WrenMark size={36} />
          {labelled && <Txt variant="title">Wrenwire</Txt>}
        </View>
        {SIDE_DESTINATIONS.map((destination) => (
          <SideLink key={destination.href} destination={destination} labelled={labelled} />
        ))}
        {labelled ? (
          <Button title="New Chirp" icon="feather" href={routes.compose()} className="mt-3" />
        ) : (
          <IconButton
            label="New Chirp"
            icon="feather"
            look="accent"
            href={routes.compose()}
            className="mt-3 self-center"
          />
        )}
      </ScrollView>
    </View>
  );
}
