import { type ReactElement, useState } from 'react';

import { Banner } from '../../components/common/Banner';
import { ListRow } from '../../components/common/ListRow';
import { OptionRow } from '../../components/common/OptionRow';
import { PrimaryAction } from '../../components/common/PrimaryAction';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCompany } from '../../hooks/useCompany';
import { useDeleteAccount } from '../../hooks/useDeleteAccount';
import { useIsLastAdmin } from '../../hooks/useIsLastAdmin';
import { useMember } from '../../hooks/useMember';
import { useOfflineReason } from '../../hooks/useOfflineReason';
import { useServices } from '../../hooks/useServices';
import { useSessionApi } from '../../hooks/useSessionApi';
import { useSyncStatus } from '../../hooks/useSyncStatus';
import { useTranslation } from '../../hooks/useTranslation';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation('account', { keyPrefix: 'deletion' });
  const { navigate } = useAppNavigation();
  const { links } = useServices();
  const api = useSessionApi();
  const company = useCompany();
  const isLastAdmin = useIsLastAdmin(useMember());
  const { unsentCount } = useSyncStatus();
  const offlineReason = useOfflineReason();
  const deleteAccount = useDeleteAccount();
  const [isAcknowledged, setIsAcknowledged] = useState(false);

  async function downloadExport(): Promise<void> {
    const { url } = await api.companies.createExportLink();
    await links.openUrl(url);
  }

  return (
    <Screen
      title={t('title')}
      footer={
        <PrimaryAction
          tone="error"
          label={t(isLastAdmin ? 'submitWithCompany' : 'submit')}
          disabledReason={
            offlineReason ?? (isLastAdmin && !isAcknowledged ? t('acknowledgeFirst') : null)
          }
          onPress={() => deleteAccount(isLastAdmin ? company : undefined)}
        />
      }
    >
      {unsentCount > 0 && (
        <Banner tone="warning" message={t('unsentWork', { count: unsentCount })} />
      )}
      <RowGroup>
        <ListRow
          icon="account-remove-outline"
          tone="error"
          title={t('erasedTitle')}
          description={t('erased')}
        />
        {!isLastAdmin && (
          <ListRow icon="file-certificate-outline" title={t('keptTitle')} description={t('kept')} />
        )}
      </RowGroup>
      {isLastAdmin && (
        <Section title={t('lastAdminTitle')} description={t('lastAdmin')}>
          <RowGroup>
            <ListRow
              icon="account-switch-outline"
              title={t('handOver')}
              description={t('handOverHint')}
              onPress={() => navigate('Team')}
            />
            <ListRow
              icon="folder-download-outline"
              title={t('export')}
              description={t('exportHint')}
              onPress={downloadExport}
            />
          </RowGroup>
          <RowGroup>
            <OptionRow
              role="checkbox"
              label={t('acknowledge', { name: company.name })}
              description={t('acknowledgeHint')}
              isChecked={isAcknowledged}
              onPress={() => setIsAcknowledged(!isAcknowledged)}
            />
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
