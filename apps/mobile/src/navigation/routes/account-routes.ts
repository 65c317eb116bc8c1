import { AccountScreen } from '../../screens/account/AccountScreen';
import { DeleteAccountScreen } from '../../screens/account/DeleteAccountScreen';
import { MoreScreen } from '../../screens/account/MoreScreen';
import { PrivacyScreen } from '../../screens/account/PrivacyScreen';
import { RenewSessionScreen } from '../../screens/auth/RenewSessionScreen';
import { SubscriptionScreen } from '../../screens/subscription/SubscriptionScreen';
import { SyncStatusScreen } from '../../screens/sync/SyncStatusScreen';
import { NotFoundScreen } from '../../screens/system/NotFoundScreen';
import { UpdateRequiredScreen } from '../../screens/system/UpdateRequiredScreen';
import { TeamScreen } from '../../screens/team/TeamScreen';
import type { RouteDefinition } from './route-definition';

export const ACCOUNT_ROUTES: RouteDefinition[] = [
  { name: 'More', screen: MoreScreen, path: 'more' },
  { name: 'Account', screen: AccountScreen, path: 'account' },
  { name: 'DeleteAccount', screen: DeleteAccountScreen, path: 'account/delete' },
  { name: 'Privacy', screen: PrivacyScreen, path: 'privacy' },
  { name: 'SyncStatus', screen: SyncStatusScreen, path: 'sync-status' },
  { name: 'Team', screen: TeamScreen, path: 'team', permission: 'manageTeam' },
  {
    name: 'Subscription',
    screen: SubscriptionScreen,
    path: 'subscription',
    permission: 'manageSubscription',
  },
  { name: 'SignIn', screen: RenewSessionScreen, path: 'sign-in' },
  { name: 'UpdateRequired', screen: UpdateRequiredScreen, path: 'update' },
  { name: 'NotFound', screen: NotFoundScreen, path: '*' },
];
