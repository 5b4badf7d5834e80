import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';

import { TABS } from '@/components/shell/destinations';
import { inScene } from '@/components/shell/Scene';
import { TabBar } from '@/components/shell/TabBar';

export default function TabsLayout(): ReactElement {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} screenLayout={inScene}>
      {Object.keys(TABS).map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
