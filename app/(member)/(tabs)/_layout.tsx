import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TABS } from '@/components/shell/destinations';
import { TabBar } from '@/components/shell/TabBar';
import { TabScene } from '@/components/shell/TabScene';

export default function TabsLayout(): ReactElement {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} />}
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
    >
      {Object.keys(TABS).map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
