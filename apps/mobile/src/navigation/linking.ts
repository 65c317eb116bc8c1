import {
  getStateFromPath,
  type LinkingOptions,
  type NavigatorScreenParams,
  type ParamListBase,
  type PathConfigMap,
} from '@react-navigation/native';

import { type RouteName, TAB_ROUTE_NAMES, TABS_ROUTE_NAME } from '../types/routes';
import { isRouteName, ROUTES, STACK_ROUTE_NAMES } from './routes';

function mapRoutePaths(routeNames: readonly RouteName[]): PathConfigMap<ParamListBase> {
  return Object.fromEntries(routeNames.map((name) => [name, ROUTES[name].path]));
}

type RootStackParams = { [TABS_ROUTE_NAME]: NavigatorScreenParams<ParamListBase> };

export const LINKING: LinkingOptions<RootStackParams> = {
  prefixes: ['suindara://'],
  config: {
    // Puts the tabs below a screen that a link opens, so that Back has a destination.
    initialRouteName: TABS_ROUTE_NAME,
    screens: {
      [TABS_ROUTE_NAME]: { screens: mapRoutePaths(TAB_ROUTE_NAMES) },
      ...mapRoutePaths(STACK_ROUTE_NAMES),
    },
  },
  getStateFromPath(path, config) {
    const state = getStateFromPath(path, config);
    const stackRoute = state?.routes[1];
    const parentTab =
      stackRoute && isRouteName(stackRoute.name) && ROUTES[stackRoute.name].parentTab;
    if (!parentTab) return state;
    const tabsRoute = { name: TABS_ROUTE_NAME, state: { routes: [{ name: parentTab }] } };
    return { ...state, routes: [tabsRoute, stackRoute] };
  },
};
