/** Omits `privateParams` from the path, which a browser keeps in its history and sends to the host. */
function createScreenConfig({path, parse, privateParams = []}) {
  const stringify = Object.fromEntries(
    privateParams.map((name) => [name, () => undefined]),
  );
  return {path, parse, stringify};
}

/** A link keeps each navigator's first route below its target, so Back works. */
export function createLinkConfig(routes) {
  return {
    initialRouteName: routes[0].name,
    screens: Object.fromEntries(
      routes.map((route) => [
        route.name,
        route.routes
          ? createLinkConfig(route.routes)
          : createScreenConfig(route),
      ]),
    ),
  };
}
