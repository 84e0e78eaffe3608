import {createStackNavigator} from '@react-navigation/stack';

import {useServices} from '../services/ServicesContext';

const Stack = createStackNavigator();

// Pages draw their own headers and scroll their own bodies.
const SCREEN_OPTIONS = {headerShown: false, cardStyle: {flex: 1}};

/**
 * Renders a stack whose first route is its root. A route holds the props of a
 * React Navigation screen, plus the `path` and `privateParams` of its deep link.
 */
export function RouteStack({routes}) {
  const {screenOptions, screenLayout} = useServices().stackConfiguration ?? {};

  return (
    <Stack.Navigator
      screenOptions={{...SCREEN_OPTIONS, ...screenOptions}}
      screenLayout={screenLayout}>
      {routes.map((route) => (
        <Stack.Screen key={route.name} {...route} />
      ))}
    </Stack.Navigator>
  );
}
