import {createBottomTabNavigator} from '@react-navigation/bottom-tabs';

import {RouteStack} from './RouteStack';
import {TabBar} from './TabBar';
import {TABS} from './tabs';

const Tab = createBottomTabNavigator();

function renderTabBar(props) {
  return <TabBar {...props} />;
}

export function TabNavigation() {
  return (
    <Tab.Navigator screenOptions={{headerShown: false}} tabBar={renderTabBar}>
      {TABS.map(({name, routes}) => (
        <Tab.Screen key={name} name={name}>
          {() => <RouteStack routes={routes} />}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}
