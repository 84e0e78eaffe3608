/** A link keeps each navigator's first route below its target, so Back works. */
export function createLinkConfig(routes) {
  return {
    initialRouteName: routes[0].name,
    screens: Object.fromEntries(
      routes.map(({name, path, parse, routes: childRoutes}) => [
        name,
        childRoutes ? createLinkConfig(childRoutes) : {path, parse},
      ]),
    ),
  };
}
