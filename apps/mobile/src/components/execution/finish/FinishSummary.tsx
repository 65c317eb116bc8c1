import type { ReactElement } from 'react';
import { View } from 'react-native';

import {
  formatStationProgress,
  listUnreadStations,
} from '@suindara/shared/rules/execution/station-readings';

import { useTranslation } from '../../../hooks/useTranslation';
import { createStyles } from '../../../theme/create-styles';
import { ORDER_TABS, type OrderTab } from '../../../types/order-tab';
import { Banner } from '../../common/Banner';
import { Icon } from '../../common/Icon';
import { Text } from '../../common/Text';
import { useExecution } from '../execution-context';
import { useFormatApplication } from '../products/useFormatApplication';
import { TAB_ICONS } from '../tab-icons';

type Entry = [title: string, details?: string];

/** What the documents will state, tab by tab. */
export function FinishSummary(): ReactElement {
  const { t } = useTranslation(['execution', 'stations']);
  const styles = useStyles();
  const formatApplication = useFormatApplication();
  const { order, stationEntries, otherInstalls } = useExecution();
  const unreadCount = listUnreadStations(stationEntries).length;
  const stationSummary = t('stations:summary', {
    progress: formatStationProgress(stationEntries),
    activeCount: stationEntries.filter(({ reading }) => reading?.activity).length,
  });

  const entriesByTab: Record<OrderTab, Entry[]> = {
    pests: order.orderPests.map(({ pestName, warrantyDays }) => [
      `${pestName} · ${t('pests.warranty', { count: warrantyDays })}`,
    ]),
    products: order.productApplications.map(({ productSnapshot, ...use }) => [
      productSnapshot.name,
      `${formatApplication(use)}\n${t('products.batchSummary', { batch: use.batch, batchExpiry: use.batchExpiry })}`,
    ]),
    equipment: [
      ...(stationEntries.length > 0 ? [[stationSummary] satisfies Entry] : []),
      ...otherInstalls.map(({ quantity, equipmentSnapshot, value }): Entry => [
        `${quantity} × ${equipmentSnapshot.name}`,
        value || t('stations:notRead'),
      ]),
    ],
    photos: order.photos.length > 0 ? [[t('photos.count', { count: order.photos.length })]] : [],
    signatures: order.signatures.map(({ signerName }) => [
      t('signature.image', { name: signerName }),
    ]),
  };

  return (
    <>
      {unreadCount > 0 && (
        <Banner tone="warning" message={t('stations:unread', { count: unreadCount })} />
      )}
      {ORDER_TABS.filter((tab) => entriesByTab[tab].length > 0).map((tab) => (
        <View key={tab} role="group" aria-label={t(`tabs.${tab}`)} style={styles.group}>
          <Icon name={TAB_ICONS[tab]} />
          <View style={styles.entries}>
            {entriesByTab[tab].map(([title, details], index) => (
              <View key={index}>
                <Text>{title}</Text>
                {!!details && (
                  <Text variant="small" color="secondary">
                    {details}
                  </Text>
                )}
              </View>
            ))}
          </View>
        </View>
      ))}
    </>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  group: { flexDirection: 'row', gap: spacing.md },
  entries: { flex: 1, gap: spacing.xs },
}));
