import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import {
  formatStationProgress,
  listUnreadStations,
} from '@suindara/shared/rules/execution/station-readings';

import { ORDER_TABS, type OrderTab } from '../../../types/order-tab';
import { Banner } from '../../common/Banner';
import { DetailItem } from '../../common/DetailItem';
import { useExecution } from '../execution-context';
import { useFormatApplication } from '../products/useFormatApplication';
import { TAB_ICONS } from '../tab-icons';

/** What the documents will state, tab by tab. */
export function FinishSummary(): ReactElement {
  const { t } = useTranslation(['execution', 'stations']);
  const formatApplication = useFormatApplication();
  const { order, stationEntries, otherInstalls } = useExecution();
  const unreadCount = listUnreadStations(stationEntries).length;
  const stationSummary = t('stations:summary', {
    progress: formatStationProgress(stationEntries),
    activeCount: stationEntries.filter(({ reading }) => reading?.activity).length,
  });

  const linesByTab: Record<OrderTab, string[]> = {
    pests: order.orderPests.map(
      ({ pestName, warrantyDays }) =>
        `${pestName} · ${t('pests.warranty', { count: warrantyDays })}`,
    ),
    products: order.productApplications.map(
      (application) => `${application.productSnapshot.name} · ${formatApplication(application)}`,
    ),
    equipment: [
      ...(stationEntries.length > 0 ? [stationSummary] : []),
      ...otherInstalls.map(
        ({ quantity, equipmentSnapshot, value }) =>
          `${quantity} × ${equipmentSnapshot.name} · ${value || t('stations:notRead')}`,
      ),
    ],
    photos: order.photos.length > 0 ? [String(order.photos.length)] : [],
    signatures: order.signatures.map((signature) => signature.signerName),
  };

  return (
    <>
      {unreadCount > 0 && (
        <Banner tone="warning" message={t('stations:unread', { count: unreadCount })} />
      )}
      {ORDER_TABS.filter((tab) => linesByTab[tab].length > 0).map((tab) => (
        <DetailItem
          key={tab}
          icon={TAB_ICONS[tab]}
          label={t(`tabs.${tab}`)}
          value={linesByTab[tab].join('\n')}
        />
      ))}
    </>
  );
}
