import type { ReactElement } from 'react';
import { Image, View } from 'react-native';

import { useMedia } from '../../hooks/useMedia';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles } from '../../theme/create-styles';
import { Icon } from '../common/Icon';
import { Spinner } from '../common/Spinner';
import { Text } from '../common/Text';

interface MediaImageProps {
  mediaKey: string;
  label: string;
  resizeMode: 'contain' | 'cover';
}

/** Fills its parent with a stored image, or says that the file has not reached the device. */
export function MediaImage({ mediaKey, label, resizeMode }: MediaImageProps): ReactElement {
  const { t } = useTranslation('execution');
  const styles = useStyles();
  const { uri, isLoading } = useMedia(mediaKey);
  if (uri)
    return (
      <Image
        accessible
        role="img"
        aria-label={label}
        source={{ uri }}
        resizeMode={resizeMode}
        style={styles.image}
      />
    );
  return (
    <View style={styles.placeholder}>
      {isLoading ? (
        <Spinner />
      ) : (
        <>
          <Icon name="cloud-off-outline" />
          <Text variant="caption" color="secondary" align="center" maxFontSizeMultiplier={1}>
            {t('media.unavailable')}
          </Text>
        </>
      )}
    </View>
  );
}

const useStyles = createStyles(({ tones, spacing }) => ({
  image: { flex: 1 },
  placeholder: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    backgroundColor: tones.neutral.tint,
  },
}));
