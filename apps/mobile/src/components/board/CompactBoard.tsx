import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles } from '../../theme/create-styles';
import { DayCaption } from '../agenda/DayCaption';
import { Button } from '../common/Button';
import { Text } from '../common/Text';
import { WorkloadCount } from '../orders/WorkloadCount';
import type { BoardCell, BoardLayout } from './board-layout';
import { BoardCard } from './BoardCard';
import { CountCell } from './CountCell';
import { DragArea } from './DragArea';
import { useCellActions } from './useCellActions';

/** The phone board: technicians by days as counts, with one cell expanded into its cards. */
export function CompactBoard({ columns, rows, summaries }: BoardLayout): ReactElement {
  const { t } = useTranslation('agenda');
  const styles = useStyles();
  const today = useToday();
  const { bottom: paddingBottom } = useSafeAreaInsets();
  const [selection, setSelection] = useState({ technicianId: rows[0]?.technicianId, date: today });
  const isExpanded = ({ technicianId, date, entries }: BoardCell): boolean =>
    technicianId === selection.technicianId && date === selection.date && entries.length > 0;

  return (
    <>
      <View style={[styles.cells, styles.header]}>
        {columns.map(({ date }) => (
          <View key={date} style={styles.day}>
            <DayCaption date={date} color={date === today ? 'primary' : undefined} />
          </View>
        ))}
      </View>
      <DragArea weekSummaries={summaries} contentContainerStyle={[styles.rows, { paddingBottom }]}>
        {rows.map((row) => (
          <View key={row.technicianId} style={styles.row}>
            <View style={styles.rowHeader}>
              <Text role="heading" aria-level={2} variant="bodyStrong" style={styles.name}>
                {row.name}
              </Text>
              <WorkloadCount summaries={row.summaries} />
            </View>
            <View style={styles.cells}>
              {row.cells.map((cell) => (
                <CountCell
                  key={cell.date}
                  cell={cell}
                  isExpanded={isExpanded(cell)}
                  onExpand={() => setSelection(cell)}
                />
              ))}
            </View>
            {row.cells.filter(isExpanded).map((cell) => (
              <ExpandedCell key={cell.date} cell={cell} />
            ))}
          </View>
        ))}
        <Text variant="small" color="secondary" align="center" style={styles.hint}>
          {t('board.compactHint')}
        </Text>
      </DragArea>
    </>
  );
}

function ExpandedCell({ cell }: { cell: BoardCell }): ReactElement {
  const { t } = useTranslation('orders');
  const styles = useStyles();
  const { label, scheduleOrder } = useCellActions(cell);
  return (
    <View role="group" aria-label={label} style={styles.cards}>
      {cell.entries.map((entry) => (
        <BoardCard key={entry.summary.id} {...entry} />
      ))}
      <Button variant="text" icon="plus" label={t('scheduleVisit')} onPress={scheduleOrder} />
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  header: {
    paddingVertical: spacing.sm,
    borderBottomWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  day: { flex: 1, alignItems: 'center' },
  rows: { gap: spacing.sm, paddingTop: spacing.sm },
  row: { gap: spacing.sm, paddingVertical: spacing.md, backgroundColor: colors.surface },
  rowHeader: { flexDirection: 'row', alignItems: 'center', paddingHorizontal: spacing.lg },
  name: { flex: 1 },
  cells: { flexDirection: 'row', paddingHorizontal: spacing.md },
  cards: { gap: spacing.sm, paddingHorizontal: spacing.card },
  hint: { padding: spacing.lg },
}));
