import type { ReactElement } from 'react';
import { Image, View } from 'react-native';

import { useMedia } from '../../hooks/useMedia';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles } from '../../theme/create-styles';
import { Spinner } from '../common/Spinner';
import { Text } from '../common/Text';

const IMAGE_HEIGHT = 88;

interface ImagePreviewProps {
  mediaKey: string;
  label: string;
}

export function ImagePreview({ mediaKey, label }: ImagePreviewProps): ReactElement {
  const { t } = useTranslation('company');
  const styles = useStyles();
  const { uri, isLoading } = useMedia(mediaKey);
  return (
    <View style={[styles.frame, !!uri && styles.paper]}>
      {uri && (
        <Image
          source={{ uri }}
          accessible
          aria-label={label}
          resizeMode="contain"
          style={styles.image}
        />
      )}
      {!uri && isLoading && <Spinner />}
      {!uri && !isLoading && (
        <Text variant="small" color="secondary" align="center">
          {t('images.unavailable')}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: IMAGE_HEIGHT + 2 * spacing.md,
    marginBottom: spacing.xs,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  paper: { backgroundColor: colors.paper },
  image: { width: '100%', height: IMAGE_HEIGHT },
}));
