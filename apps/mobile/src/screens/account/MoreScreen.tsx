import type { ReactElement } from 'react';

import { hasPermission } from '@suindara/shared/rules/permissions';

import { DestinationRow } from '../../components/account/DestinationRow';
import { Avatar } from '../../components/common/Avatar';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { SUBSCRIPTION_APPEARANCE } from '../../components/subscription/SubscriptionCard';
import { describeSyncStatus } from '../../components/sync/describe-sync-status';
import { useCompany } from '../../hooks/useCompany';
import { useIsDesktop } from '../../hooks/useIsDesktop';
import { useMember } from '../../hooks/useMember';
import { useSubscription } from '../../hooks/useSubscription';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useTranslation } from '../../hooks/useTranslation';
import type navigation from '../../i18n/en/navigation';

const CATALOG_ROUTE_NAMES = [
  'ServiceCatalog',
  'PestCatalog',
  'ProductCatalog',
  'EquipmentCatalog',
] as const;

export function MoreScreen(): ReactElement {
  const { t } = useTranslation(['navigation', 'common']);
  const isDesktop = useIsDesktop();
  const company = useCompany();
  const { name: memberName, role } = useMember();

  function renderRow(name: keyof typeof navigation.descriptions): ReactElement {
    return <DestinationRow key={name} name={name} description={t(`descriptions.${name}`)} />;
  }

  return (
    <Screen title={t('titles.More')} isContentDeferred>
      <RowGroup>
        <ListRow
          leading={<Avatar name={memberName} />}
          title={memberName}
          description={`${t(`common:roles.${role}`)} · ${company.name}`}
        />
        {renderRow('Account')}
        <SyncStatusRow />
      </RowGroup>
      {!isDesktop && hasPermission(role, 'scheduleOrders') && (
        <Section title={t('groups.planning')}>
          <RowGroup>
            {renderRow('WeekBoard')}
            {renderRow('FollowUp')}
          </RowGroup>
        </Section>
      )}
      {hasPermission(role, 'manageCompany') && (
        <Section title={t('groups.company')}>
          <RowGroup>
            {renderRow('CompanySettings')}
            {renderRow('Team')}
            <SubscriptionRow />
            {renderRow('Export')}
          </RowGroup>
        </Section>
      )}
      {hasPermission(role, 'manageCatalogs') && (
        <Section title={t('groups.catalogs')}>
          <RowGroup>{CATALOG_ROUTE_NAMES.map(renderRow)}</RowGroup>
        </Section>
      )}
      <RowGroup>{renderRow('Privacy')}</RowGroup>
    </Screen>
  );
}

function SyncStatusRow(): ReactElement {
  const { t } = useTranslation('sync');
  const { tone, summary } = describeSyncStatus(useSyncStatus(), t);
  return <DestinationRow name="SyncStatus" tone={tone} description={summary} />;
}

function SubscriptionRow(): ReactElement {
  const { t } = useTranslation('subscription');
  const { status, trialDaysLeft } = useSubscription();
  return (
    <DestinationRow
      name="Subscription"
      tone={SUBSCRIPTION_APPEARANCE[status].tone}
      description={t(`statuses.${status}`, { count: trialDaysLeft })}
    />
  );
}
