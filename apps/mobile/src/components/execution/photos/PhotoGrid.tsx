import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { buildMediaKey } from '@suindara/shared/schemas/media';
import type { Photo } from '@suindara/shared/schemas/order-children';

import { useTranslation } from '../../../hooks/useTranslation';
import { createStyles } from '../../../theme/create-styles';
import { FullScreenDialog } from '../../common/FullScreenDialog';
import { Text } from '../../common/Text';
import { MediaImage } from '../MediaImage';
import { UploadFailureBanner } from '../UploadFailureBanner';
import { PhotoTile } from './PhotoTile';

interface PhotoGridProps {
  photos: readonly Photo[];
  /** Fills the first cell. */
  leadingTile?: ReactNode;
  /** Replaces the read-only viewer that a press on a photo opens. */
  onEditPhoto?: (photoId: string) => void;
}

export function PhotoGrid({ photos, leadingTile, onEditPhoto }: PhotoGridProps): ReactElement {
  const { t } = useTranslation('execution');
  const styles = useStyles();
  const [viewedPhotoId, setViewedPhotoId] = useState<string | null>(null);
  const tiles = photos.map(({ id, caption }, index) => ({
    id,
    caption,
    mediaKey: buildMediaKey('photos', id),
    name: t('photos.photo', { number: index + 1 }),
  }));
  const viewedTile = tiles.find(({ id }) => id === viewedPhotoId);

  return (
    <>
      {tiles.map(({ id, mediaKey, name }) => (
        <UploadFailureBanner key={id} mediaKey={mediaKey} name={name} />
      ))}
      <View style={styles.grid}>
        {leadingTile && <View style={styles.cell}>{leadingTile}</View>}
        {tiles.map(({ id, ...tile }) => (
          <View key={id} style={styles.cell}>
            <PhotoTile {...tile} onPress={() => (onEditPhoto ?? setViewedPhotoId)(id)} />
          </View>
        ))}
      </View>
      {viewedTile && (
        <FullScreenDialog
          title={viewedTile.name}
          controls={!!viewedTile.caption && <Text>{viewedTile.caption}</Text>}
          onClose={() => setViewedPhotoId(null)}
        >
          <MediaImage mediaKey={viewedTile.mediaKey} label={viewedTile.name} resizeMode="contain" />
        </FullScreenDialog>
      )}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { width: '33.33%', gap: spacing.xs, padding: spacing.xs },
}));
