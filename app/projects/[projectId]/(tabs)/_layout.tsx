import { Tabs } from 'expo-router/js-tabs';

import { ProjectTabBar } from '../../../../components/projects/ProjectTabBar';

export const unstable_settings = { anchor: 'index' };

export default function ProjectTabsLayout() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <ProjectTabBar {...props} />}>
      <Tabs.Screen name="index" />
    </Tabs>
  );
}
