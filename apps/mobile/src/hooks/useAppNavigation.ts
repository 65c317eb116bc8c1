import { CommonActions, StackActions, useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { isTabRoute, type RouteName, type RouteParams, TABS_ROUTE_NAME } from '../types/routes';

type OpenRoute = <Name extends RouteName>(
  name: Name,
  ...params: undefined extends RouteParams[Name] ? [RouteParams[Name]?] : [RouteParams[Name]]
) => void;

interface AppNavigation<CurrentName extends RouteName> {
  navigate: OpenRoute;
  /** Opens a route in place of the current screen, so that Back skips the current one. */
  replace: OpenRoute;
  goBack: () => void;
  /** Merges `params` into the current route and its URL. */
  setParams: (params: Partial<NonNullable<RouteParams[CurrentName]>>) => void;
}

/** Navigation by route name from any depth, whether the target is a tab or a stack screen. */
export function useAppNavigation<
  CurrentName extends RouteName = RouteName,
>(): AppNavigation<CurrentName> {
  const navigation = useNavigation();

  return useMemo(() => {
    function navigate(name: RouteName, params?: object): void {
      navigation.dispatch(
        isTabRoute(name)
          ? CommonActions.navigate(TABS_ROUTE_NAME, { screen: name, params }, { pop: true })
          : CommonActions.navigate(name, params),
      );
    }
    function replace(name: RouteName, params?: object): void {
      if (isTabRoute(name)) navigate(name, params);
      else navigation.dispatch(StackActions.replace(name, params));
    }
    return {
      navigate,
      replace,
      // An overflow tab that a link opened has no history.
      goBack: () => (navigation.canGoBack() ? navigation.goBack() : navigate('More')),
      setParams: (params) => navigation.dispatch(CommonActions.setParams(params)),
    };
  }, [navigation]);
}
