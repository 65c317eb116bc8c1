import Constants from 'expo-constants';
import { type ReactElement, useState } from 'react';

import { LOCALES } from '@suindara/shared/schemas/company';

import { NameSheet } from '../../components/account/NameSheet';
import { Avatar } from '../../components/common/Avatar';
import { Card } from '../../components/common/Card';
import { ChoiceChips } from '../../components/common/ChoiceChips';
import { FieldFrame } from '../../components/common/form/FieldFrame';
import { IconButton } from '../../components/common/IconButton';
import { ListRow } from '../../components/common/ListRow';
import { RowGroup } from '../../components/common/RowGroup';
import { Screen } from '../../components/common/Screen';
import { Section } from '../../components/common/Section';
import { Text } from '../../components/common/Text';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCompany } from '../../hooks/useCompany';
import { useLocale } from '../../hooks/useLocale';
import { useMember } from '../../hooks/useMember';
import { useSession } from '../../hooks/useSession';
import { useSignOut } from '../../hooks/useSignOut';
import { useTranslation } from '../../hooks/useTranslation';
import { THEME_PREFERENCES, usePreferences } from '../../providers/PreferencesProvider';

export function AccountScreen(): ReactElement {
  const { t } = useTranslation(['account', 'common']);
  const { navigate } = useAppNavigation();
  const { preferences, updatePreferences } = usePreferences();
  const currentLocale = useLocale();
  const { user } = useSession();
  const member = useMember();
  const company = useCompany();
  const signOut = useSignOut();
  const [isEditingName, setIsEditingName] = useState(false);

  return (
    <Screen title={t('title')}>
      <RowGroup>
        <ListRow
          leading={<Avatar name={member.name} />}
          title={member.name}
          description={user?.email}
          actions={
            <IconButton
              icon="pencil-outline"
              label={t('editName')}
              onPress={() => setIsEditingName(true)}
            />
          }
        />
        <ListRow
          icon="domain"
          title={company.name}
          description={t(`common:roles.${member.role}`)}
        />
      </RowGroup>
      <Section title={t('preferences')}>
        <Card>
          <FieldFrame label={t('language')}>
            <ChoiceChips
              label={t('language')}
              options={LOCALES.map((value) => ({ value, label: t(`common:languages.${value}`) }))}
              value={currentLocale}
              onChange={(locale) => updatePreferences({ locale })}
            />
          </FieldFrame>
          <FieldFrame label={t('theme')}>
            <ChoiceChips
              label={t('theme')}
              options={THEME_PREFERENCES.map((value) => ({ value, label: t(`themes.${value}`) }))}
              value={preferences.theme}
              onChange={(theme) => updatePreferences({ theme })}
            />
          </FieldFrame>
        </Card>
      </Section>
      <RowGroup>
        <ListRow
          icon="logout"
          tone="neutral"
          title={t('signOut')}
          trailing={null}
          onPress={signOut}
        />
        <ListRow
          icon="account-remove-outline"
          tone="error"
          title={t('deletion.title')}
          onPress={() => navigate('DeleteAccount')}
        />
      </RowGroup>
      <Text variant="caption" color="secondary" align="center">
        {t('version', { version: Constants.expoConfig?.version })}
      </Text>
      {isEditingName && <NameSheet onClose={() => setIsEditingName(false)} />}
    </Screen>
  );
}
