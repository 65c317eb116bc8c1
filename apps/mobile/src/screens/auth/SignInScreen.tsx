import { type ReactElement, use, useState } from 'react';
import { View } from 'react-native';

import { PrivacyNotice } from '../../components/account/PrivacyNotice';
import { CardScreen } from '../../components/auth/CardScreen';
import { LanguageSwitch } from '../../components/auth/LanguageSwitch';
import { SignInForm } from '../../components/auth/SignInForm';
import { Button } from '../../components/common/Button';
import { Sheet } from '../../components/common/Sheet';
import { useTranslation } from '../../hooks/useTranslation';
import { AppSlotsContext } from '../../providers/app-slots';
import { DESTINATION_ICONS } from '../../theme/destination-icons';

export function SignInScreen(): ReactElement {
  const { t } = useTranslation(['auth', 'common', 'navigation']);
  const slots = use(AppSlotsContext);
  const [isPrivacyOpen, setIsPrivacyOpen] = useState(false);
  const privacyTitle = t('navigation:titles.Privacy');

  return (
    <CardScreen
      title={t('common:appName')}
      subtitle={t('tagline')}
      links={
        <>
          <LanguageSwitch />
          <Button
            variant="text"
            icon={DESTINATION_ICONS.Privacy}
            label={privacyTitle}
            onPress={() => setIsPrivacyOpen(true)}
          />
        </>
      }
      footer={slots?.signInFooter}
    >
      <SignInForm />
      {isPrivacyOpen && (
        <Sheet title={privacyTitle} onClose={() => setIsPrivacyOpen(false)}>
          {/* The text has no control, so it takes the focus itself to scroll from the keyboard. */}
          <View tabIndex={0}>
            <PrivacyNotice />
          </View>
        </Sheet>
      )}
    </CardScreen>
  );
}
