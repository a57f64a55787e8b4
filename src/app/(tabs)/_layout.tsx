import { Tabs } from 'expo-router/js-tabs';
import { Fragment, type ReactNode } from 'react';

import { TAB_ROUTE_NAMES, TabBar } from '@/components/app/TabBar';
import { useNotebook } from '@/hooks/useNotebook';

export default function TabsLayout(): ReactNode {
  const ownerId = useNotebook((notebook) => notebook.ownerId);

  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      // The key drops a tab's selection and draft cards with the notebook that they belong to.
      screenLayout={({ children }) => <Fragment key={ownerId}>{children}</Fragment>}
      tabBar={(props) => <TabBar {...props} />}
    >
      {TAB_ROUTE_NAMES.map((name) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}
