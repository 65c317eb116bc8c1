import { memo, type ReactElement } from 'react';

import { usePermission } from '../../hooks/usePermission';
import { LicenseExpiryBanner } from '../company/LicenseExpiryBanner';
import { SetupChecklist } from '../company/SetupChecklist';
import { NextOrderCard } from '../execution/NextOrderCard';
import { AttentionRow } from './AttentionRow';

/** Each notice renders nothing unless it applies to the member. */
export const TodayNotices = memo(function TodayNotices(): ReactElement {
  const canSchedule = usePermission('scheduleOrders');
  return (
    <>
      <LicenseExpiryBanner />
      <NextOrderCard />
      <SetupChecklist />
      {canSchedule && <AttentionRow />}
    </>
  );
});
