import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { Icon } from '../components/common/Icon';
import { Text } from '../components/common/Text';
import { Touchable } from '../components/common/Touchable';
import { SearchDialog } from '../components/search/SearchDialog';
import { useServices } from '../hooks/useServices';
import { useTranslation } from '../hooks/useTranslation';
import { createStyles } from '../theme/create-styles';

const BOX_MIN_WIDTH = 180;
const ICON_SIZE = 18;

/** Opens the search dialog on a press and on Ctrl+K. */
export function HeaderSearch(): ReactElement {
  const { t } = useTranslation('navigation');
  const styles = useStyles();
  const { shortcuts } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  useEffect(() => shortcuts.subscribe('k', () => setIsOpen(true)), [shortcuts]);

  return (
    <>
      <Touchable
        aria-keyshortcuts="Control+K"
        onPress={() => setIsOpen(true)}
        style={styles.target}
      >
        <View style={styles.box}>
          <Icon name="magnify" size={ICON_SIZE} />
          <Text variant="small" color="secondary" style={styles.label}>
            {t('search')}
          </Text>
          <Text aria-hidden variant="captionStrong" color="secondary">
            {t('searchShortcut')}
          </Text>
        </View>
      </Touchable>
      {isOpen && <SearchDialog onClose={() => setIsOpen(false)} />}
    </>
  );
}

const useStyles = createStyles(({ colors, spacing, radii }) => ({
  target: { justifyContent: 'center', paddingHorizontal: spacing.xs, borderRadius: radii.card },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minWidth: BOX_MIN_WIDTH,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
    backgroundColor: colors.page,
  },
  label: { flexGrow: 1 },
}));
