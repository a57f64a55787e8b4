import { Tabs } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { TAB_ROUTE_NAMES, TabBar } from '@/components/app/TabBar';

export default function TabsLayout(): ReactNode {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TAB_ROUTE_NAMES.map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
