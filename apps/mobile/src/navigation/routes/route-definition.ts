import type { ComponentType } from 'react';

import type { Permission } from '@suindara/shared/rules/permissions';

import type { RouteName, ScreenProps } from '../../types/routes';

export type RouteDefinition = {
  [Name in RouteName]: {
    name: Name;
    screen: ComponentType<ScreenProps<Name>>;
    /** The URL pattern. It must differ from every GET route of the API, which shares the origin. */
    path: string;

    /** A member without it sees the access-denied screen. */
    permission?: Permission;
  };
}[RouteName];
