import { memo, type ReactElement, useDeferredValue } from 'react';
import { View } from 'react-native';

import { ORDER_STATUSES, type OrderStatus } from '@suindara/shared/schemas/service-order';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCompany } from '../../hooks/useCompany';
import { useRow } from '../../hooks/useRow';
import { useTranslation } from '../../hooks/useTranslation';
import { splitIntoChunks } from '../../storage/chunks';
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

/** The tiles wrap in pairs, so that no row holds a single tile. */
const STATUS_PAIRS = splitIntoChunks(ORDER_STATUSES, 2);
const MIN_TILE_PAIR_WIDTH = 380;
const PROGRESS_WIDTH = 160;

/** The desktop pane while no order is selected: totals by status, and where each technician is. */
export function DayOverview({ day }: { day: AgendaDay }): ReactElement {
  return <OverviewContent day={useDeferredValue(day)} />;
}

const OverviewContent = memo(function OverviewContent({ day }: { day: AgendaDay }): ReactElement {
  const { t } = useTranslation('agenda');
  const styles = useStyles();
  const company = useCompany();

  return (
    <Screen title={t('overview.title')} subtitle={company.name} width="wide">
      {day.isToday && <TodayNotices />}
      <View style={styles.tiles}>
        {STATUS_PAIRS.map((statuses) => (
          <View key={statuses[0]} style={styles.tilePair}>
            {statuses.map((status) => (
              <StatusTile
                key={status}
                status={status}
                orderCount={countByStatus(day.daySummaries, status)}
              />
            ))}
          </View>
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

function StatusTile({
  status,
  orderCount,
}: {
  status: OrderStatus;
  orderCount: number;
}): ReactElement {
  const { t } = useTranslation(['agenda', 'common']);
  const styles = useStyles();

  return (
    <Card style={styles.tile}>
      <IconTile {...ORDER_STATUS_APPEARANCE[status]} />
      <View>
        <Text variant="display">{orderCount}</Text>
        <Text variant="small" color="secondary">
          {t(orderCount === 1 ? `common:statuses.${status}` : `overview.totals.${status}`)}
        </Text>
      </View>
    </Card>
  );
}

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
  tilePair: { flexGrow: 1, flexBasis: MIN_TILE_PAIR_WIDTH, flexDirection: 'row', gap: spacing.md },
  tile: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  progress: { width: PROGRESS_WIDTH },
}));
