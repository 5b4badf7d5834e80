import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { CountBadge } from '@/components/ui/CountBadge';
import { Icon } from '@/components/ui/Icon';
import { Tap } from '@/components/ui/Tap';
import { Txt } from '@/components/ui/Txt';
import { useShellWidth } from '@/lib/theme/useShellWidth';

import { type Destination, TABS, useUnread } from './destinations';

function Tab({
  destination,
  active,
  onPress,
}: {
  destination: Destination;
  active: boolean;
  onPress(): void;
}): ReactElement {
  const { count, label } = useUnread(destination);
  const color = active ? 'link' : 'faint';
  return (
    <Tap
      role="tab"
      aria-selected={active}
      label={label}
      onPress={onPress}
      className="min-h-14 min-w-14 grow basis-auto items-center justify-center gap-0.5 min-[360px]:basis-0"
    >
      <Icon name={active ? destination.activeIcon : destination.icon} color={color} size={24} />
      <Txt variant="badge" weight="strong" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {destination.title}
      </Txt>
      <CountBadge count={count} className="absolute left-1/2 top-1 ml-0.5" />
    </Tap>
  );
}

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement | null {
  if (useShellWidth() !== 'phone') return null;
  return (
    <View
      role="navigation"
      aria-label="Main"
      className="border-t border-line bg-rail"
      style={{ paddingBottom: insets.bottom }}
    >
      <View role="tablist" className="flex-row">
        {state.routes.map((route, index) => (
          <Tab
            key={route.key}
            destination={TABS[route.name as keyof typeof TABS]}
            active={index === state.index}
            onPress={() => {
              // `useScrollToTop` listens for this.
              navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
              if (index !== state.index) navigation.navigate(route.name);
            }}
          />
        ))}
      </View>
    </View>
  );
}
