import type { ReactElement } from 'react';
import { View } from 'react-native';

import { buildWhatsAppUrl } from '@suindara/shared/formats/phone';
import type { Invite } from '@suindara/shared/schemas/account';

import { useCompany } from '../../hooks/useCompany';
import { useFormatInstant } from '../../hooks/useFormatInstant';
import { usePublicUrl } from '../../hooks/usePublicUrl';
import { useServices } from '../../hooks/useServices';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles } from '../../theme/create-styles';
import { CODE_TEXT_STYLE } from '../../theme/typography';
import { Button } from '../common/Button';
import { PrimaryAction } from '../common/PrimaryAction';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';

interface InviteSheetProps {
  invite: Invite;
  onClose: () => void;
}

/** Shows an invite's code and the ways to hand it to the new member. */
export function InviteSheet({
  invite: { code, role, expiresAt },
  onClose,
}: InviteSheetProps): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const styles = useStyles();
  const showSnackbar = useSnackbar();
  const { share, links } = useServices();
  const company = useCompany();
  const url = usePublicUrl();
  const date = useFormatInstant()(expiresAt, 'date');
  const message = t('invite.message', { company: company.name, url, code, date });

  async function copyCode(): Promise<void> {
    await share.copyText(code);
    showSnackbar(t('invite.copied'));
  }

  return (
    <Sheet
      title={t('invite.codeTitle')}
      subtitle={t('invite.summary', { role: t(`common:roles.${role}`), date })}
      onClose={onClose}
      footer={
        share.canShareText() ? (
          <PrimaryAction
            icon="share-variant-outline"
            label={t('invite.share')}
            onPress={() => share.shareText(message)}
          />
        ) : (
          <PrimaryAction
            icon="whatsapp"
            label={t('invite.sendByWhatsApp')}
            onPress={() => links.openUrl(buildWhatsAppUrl(null, message))}
          />
        )
      }
    >
      <View style={styles.codeBox}>
        <Text selectable variant="display" style={CODE_TEXT_STYLE}>
          {code}
        </Text>
        <Button variant="text" icon="content-copy" label={t('invite.copy')} onPress={copyCode} />
      </View>
      <Text color="secondary">{t('invite.instructions')}</Text>
    </Sheet>
  );
}

const useStyles = createStyles(({ tones, spacing, radii }) => ({
  codeBox: {
    alignItems: 'center',
    padding: spacing.sm,
    paddingTop: spacing.xxl,
    borderRadius: radii.card,
    backgroundColor: tones.primary.tint,
  },
}));
