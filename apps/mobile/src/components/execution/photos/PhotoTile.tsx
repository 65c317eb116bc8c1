import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useMedia } from '../../../hooks/useMedia';
import { useTranslation } from '../../../hooks/useTranslation';
import { createStyles } from '../../../theme/create-styles';
import { IconTile } from '../../common/IconTile';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { MediaImage } from '../MediaImage';

const BADGE_SIZE = 28;

const UPLOAD_BADGES = {
  pending: { icon: 'cloud-upload-outline', tone: 'neutral' },
  uploaded: { icon: 'cloud-check-outline', tone: 'success' },
  failed: { icon: 'alert-circle-outline', tone: 'error' },
} as const;

interface PhotoTileProps {
  mediaKey: string;
  name: string;
  caption: string | null;
  onPress: () => void;
}

export function PhotoTile({ mediaKey, name, caption, onPress }: PhotoTileProps): ReactElement {
  const { t } = useTranslation('execution');
  const styles = useStyles();
  const { uri, uploadState } = useMedia(mediaKey);
  const stateText = t(`media.${uri ? uploadState : 'unavailable'}`);
  return (
    <>
      <Touchable
        aria-label={[name, stateText, caption].filter(Boolean).join(', ')}
        onPress={onPress}
        style={styles.tile}
      >
        <MediaImage mediaKey={mediaKey} label={name} resizeMode="cover" />
        {!!uri && (
          <View style={styles.badge}>
            <IconTile {...UPLOAD_BADGES[uploadState]} size={BADGE_SIZE} />
          </View>
        )}
      </Touchable>
      {!!caption && (
        <Text variant="caption" numberOfLines={2}>
          {caption}
        </Text>
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing, radii }) => ({
  tile: { aspectRatio: 1, overflow: 'hidden', borderRadius: radii.card },
  badge: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
