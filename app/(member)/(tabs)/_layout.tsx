import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Platform } from 'react-native';

import { TABS } from '@/components/shell/destinations';
import { inScene } from '@/components/shell/Scene';
import { TabBar } from '@/components/shell/TabBar';

// A browser's Back retraces every step. Android's goes to the first tab, and then out of the app.
const BACK_BEHAVIOR = Platform.OS === 'web' ? 'fullHistory' : 'firstRoute';

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      backBehavior={BACK_BEHAVIOR}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={inScene}
    >
      {Object.keys(TABS).map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
