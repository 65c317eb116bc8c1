import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Signature } from '@suindara/shared/schemas/order-children';

import { useFormatInstant } from '../../../hooks/useFormatInstant';
import { useTranslation } from '../../../hooks/useTranslation';
import { createStyles } from '../../../theme/create-styles';
import { IconButton } from '../../common/IconButton';
import { ListRow } from '../../common/ListRow';
import { RowGroup } from '../../common/RowGroup';
import { MediaImage } from '../MediaImage';
import { UploadFailureBanner } from '../UploadFailureBanner';

const IMAGE_HEIGHT = 140;

interface SignatureCardProps {
  signature: Signature;
  /** Shows a delete button. `name` describes the signature for the confirmation. */
  onDelete?: (name: string) => unknown;
}

export function SignatureCard({ signature, onDelete }: SignatureCardProps): ReactElement {
  const { t } = useTranslation('execution');
  const styles = useStyles();
  const formatInstant = useFormatInstant();
  const { signerName, signedAt, imagePath } = signature;
  const name = t('signature.image', { name: signerName });
  return (
    <>
      <UploadFailureBanner mediaKey={imagePath} name={name} />
      <RowGroup>
        <View style={styles.paper}>
          <MediaImage mediaKey={imagePath} label={name} resizeMode="contain" />
        </View>
        <ListRow
          title={signerName}
          description={formatInstant(signedAt)}
          actions={
            onDelete && (
              <IconButton
                icon="trash-can-outline"
                label={t('deleteEntry.action', { name })}
                onPress={() => onDelete(name)}
              />
            )
          }
        />
      </RowGroup>
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  paper: { height: IMAGE_HEIGHT, backgroundColor: colors.paper },
}));
