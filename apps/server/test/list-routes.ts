/** Every route of an Express router and of those mounted on it, as `GET /members/:memberId`. */
export function listRoutes(router): string[] {
  return router.stack.flatMap(({ route, handle }) => {
    if (!route) return handle.stack ? listRoutes(handle) : [];
    return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`);
  });
}
