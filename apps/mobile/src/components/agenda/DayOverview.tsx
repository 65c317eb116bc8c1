import { memo, type ReactElement, useDeferredValue } from 'react';
import { View } from 'react-native';

import { ORDER_STATUSES } from '@suindara/shared/schemas/service-order';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCompany } from '../../hooks/useCompany';
import { useRow } from '../../hooks/useRow';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles } from '../../theme/create-styles';
import { ORDER_STATUS_APPEARANCE } from '../../theme/order-status';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Screen } from '../common/Screen';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { countByStatus, type TechnicianGroup } from '../orders/summary-groups';
import { DayProgress } from './DayProgress';
import { TodayNotices } from './TodayNotices';
import type { AgendaDay } from './useAgendaDay';
import { WeekChart } from './WeekChart';

const MIN_TILE_WIDTH = 200;
const PROGRESS_WIDTH = 160;

/** The desktop pane while no order is selected: totals by status, and where each technician is. */
export function DayOverview({ day }: { day: AgendaDay }): ReactElement {
  return <OverviewContent day={useDeferredValue(day)} />;
}

const OverviewContent = memo(function OverviewContent({ day }: { day: AgendaDay }): ReactElement {
  const { t } = useTranslation(['agenda', 'common']);
  const styles = useStyles();
  const company = useCompany();

  return (
    <Screen title={t('overview.title')} subtitle={company.name} width="wide">
      {day.isToday && <TodayNotices />}
      <View style={styles.tiles}>
        {ORDER_STATUSES.map((status) => (
          <Card key={status} style={styles.tile}>
            <IconTile {...ORDER_STATUS_APPEARANCE[status]} />
            <View>
              <Text variant="display">{countByStatus(day.daySummaries, status)}</Text>
              <Text variant="small" color="secondary">
                {t(
                  countByStatus(day.daySummaries, status) === 1
                    ? `common:statuses.${status}`
                    : `overview.totals.${status}`,
                )}
              </Text>
            </View>
          </Card>
        ))}
      </View>
      <Section title={t('overview.team')}>
        <RowGroup>
          {day.groups.map((group) => (
            <TechnicianRow key={group.technicianId} {...group} />
          ))}
        </RowGroup>
      </Section>
      <WeekChart selectedDate={day.date} weekSummaries={day.weekSummaries} />
    </Screen>
  );
});

function TechnicianRow({ name, summaries }: TechnicianGroup): ReactElement {
  const { t } = useTranslation('agenda');
  const styles = useStyles();
  const { setParams } = useAppNavigation<'Agenda'>();
  const order =
    summaries.find(({ status }) => status === 'in_progress') ??
    summaries.find(({ status, needsRescheduling }) => status === 'scheduled' && !needsRescheduling);
  const client = useRow('clients', order?.clientId)?.name;
  const activityKey = order?.status === 'in_progress' ? 'current' : 'next';

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={name}
      description={t(`overview.${order ? activityKey : 'done'}`, {
        client,
        time: order?.scheduledTime,
      })}
      trailing={
        <View style={styles.progress}>
          <DayProgress summaries={summaries} />
        </View>
      }
      onPress={order && (() => setParams({ orderId: order.id }))}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  tiles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.md },
  tile: { flexGrow: 1, flexBasis: MIN_TILE_WIDTH, flexDirection: 'row', alignItems: 'center' },
  progress: { width: PROGRESS_WIDTH },
}));
