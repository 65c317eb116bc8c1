import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { TRIAL_DAYS } from '@suindara/shared/schemas/limits';

import { CardScreen } from '../../components/auth/CardScreen';
import { CreateCompanySheet } from '../../components/auth/CreateCompanySheet';
import { JoinCompanySheet } from '../../components/auth/JoinCompanySheet';
import { LanguageSwitch } from '../../components/auth/LanguageSwitch';
import { SignOutLink } from '../../components/auth/SignOutLink';
import { Banner } from '../../components/common/Banner';
import { Button } from '../../components/common/Button';
import { ListRow } from '../../components/common/ListRow';
import { useDeleteAccount } from '../../hooks/useDeleteAccount';
import { useSession } from '../../hooks/useSession';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles } from '../../theme/create-styles';

export function CompanySetupScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'account']);
  const styles = useStyles();
  const { user, wasRemoved } = useSession();
  const deleteAccount = useDeleteAccount();
  const [openSheet, setOpenSheet] = useState<'create' | 'join' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <CardScreen
      title={t('setup.title')}
      subtitle={t('setup.signedInAs', { email: user?.email })}
      links={
        <>
          <LanguageSwitch />
          <SignOutLink />
        </>
      }
      footer={
        <Button
          variant="text"
          tone="neutral"
          label={t('account:deletion.title')}
          onPress={() => deleteAccount()}
          style={styles.deleteButton}
        />
      }
    >
      {wasRemoved && (
        <Banner
          tone="warning"
          title={t('setup.removedTitle')}
          message={t('setup.removedMessage')}
        />
      )}
      <View style={styles.choice}>
        <ListRow
          icon="domain-plus"
          title={t('setup.create')}
          description={t('setup.trialHint', { count: TRIAL_DAYS })}
          onPress={() => setOpenSheet('create')}
        />
      </View>
      <View style={styles.choice}>
        <ListRow
          icon="ticket-confirmation-outline"
          title={t('setup.join')}
          description={t('setup.joinHint')}
          onPress={() => setOpenSheet('join')}
        />
      </View>
      {openSheet === 'create' && <CreateCompanySheet onClose={closeSheet} />}
      {openSheet === 'join' && <JoinCompanySheet onClose={closeSheet} />}
    </CardScreen>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  choice: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.card,
  },
  deleteButton: { alignSelf: 'center' },
}));
