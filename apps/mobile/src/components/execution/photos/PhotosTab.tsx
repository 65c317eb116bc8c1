import type { ReactElement } from 'react';

import { MAX_PHOTOS_PER_ORDER } from '@suindara/shared/schemas/limits';

import { useTranslation } from '../../../hooks/useTranslation';
import { createStyles } from '../../../theme/create-styles';
import { MAX_BAR_FONT_SCALE } from '../../../theme/typography';
import { Button } from '../../common/Button';
import { Icon } from '../../common/Icon';
import { Section } from '../../common/Section';
import { Text } from '../../common/Text';
import { Touchable } from '../../common/Touchable';
import { useEditorActions } from '../editors/editor-context';
import { useExecution } from '../execution-context';
import { TabEmptyState } from '../TabEmptyState';
import { TabScrollView } from '../TabScrollView';
import { PhotoGrid } from './PhotoGrid';

export function PhotosTab(): ReactElement {
  const { t } = useTranslation('execution');
  const styles = useStyles();
  const { order, isEditable } = useExecution();
  const { openEditor } = useEditorActions();
  const { photos } = order;
  const isFull = photos.length >= MAX_PHOTOS_PER_ORDER;
  const addColor = isFull ? 'secondary' : 'primary';
  const addPhoto = (): void => openEditor('newPhoto');

  if (photos.length === 0) {
    return (
      <TabScrollView>
        <TabEmptyState
          tab="photos"
          title={t('photos.empty')}
          hint={t('photos.hint', { limit: MAX_PHOTOS_PER_ORDER })}
        >
          <Button icon="camera-plus-outline" label={t('photos.add')} onPress={addPhoto} />
        </TabEmptyState>
      </TabScrollView>
    );
  }

  const addTile = (
    <Touchable
      disabled={isFull}
      onPress={addPhoto}
      style={[styles.addTile, isFull && styles.disabledTile]}
    >
      <Icon name="camera-plus-outline" color={addColor} />
      <Text
        variant="label"
        color={addColor}
        align="center"
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {t('photos.add')}
      </Text>
    </Touchable>
  );

  return (
    <TabScrollView>
      <Section
        title={`${t('tabs.photos')} ${photos.length}/${MAX_PHOTOS_PER_ORDER}`}
        description={
          isEditable && isFull
            ? t('photos.limitReached', { limit: MAX_PHOTOS_PER_ORDER })
            : undefined
        }
      >
        {isEditable ? (
          <PhotoGrid
            photos={photos}
            leadingTile={addTile}
            onEditPhoto={(photoId) => openEditor('photo', photoId)}
          />
        ) : (
          <PhotoGrid photos={photos} />
        )}
      </Section>
    </TabScrollView>
  );
}

const useStyles = createStyles(({ colors, tones, spacing, radii }) => ({
  addTile: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: tones.primary.color,
    borderRadius: radii.card,
    backgroundColor: tones.primary.tint,
  },
  disabledTile: { borderColor: colors.border, backgroundColor: tones.neutral.tint },
}));
