import type {
  LinkingOptions,
  NavigatorScreenParams,
  ParamListBase,
  PathConfigMap,
} from '@react-navigation/native';

import { TABS_ROUTE_NAME } from '../types/routes';
import type { RouteDefinition } from './routes/route-definition';
import { STACK_ROUTES, TAB_ROUTES } from './routes/routes';

function mapRoutePaths(routes: RouteDefinition[]): PathConfigMap<ParamListBase> {
  return Object.fromEntries(routes.map(({ name, path }) => [name, path]));
}

type RootStackParams = { [TABS_ROUTE_NAME]: NavigatorScreenParams<ParamListBase> };

export const LINKING: LinkingOptions<RootStackParams> = {
  prefixes: ['suindara://'],
  config: {
    // Puts the tabs below a screen that a link opens, so that Back has somewhere to go.
    initialRouteName: TABS_ROUTE_NAME,
    screens: {
      [TABS_ROUTE_NAME]: { screens: mapRoutePaths(TAB_ROUTES) },
      ...mapRoutePaths(STACK_ROUTES),
    },
  },
};
