import { Tabs } from 'expo-router/js-tabs';

import { TabBar, TABS } from '../../../src/components/root/TabBar';

// Each tab's route is memoized, as the router renders every mounted tab again on each navigation.
export default function TabsLayout() {
  return (
    <Tabs tabBar={(props) => <TabBar {...props} />} screenOptions={{ headerShown: false }}>
      {TABS.map(({ name, title }) => (
        <Tabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </Tabs>
  );
}
