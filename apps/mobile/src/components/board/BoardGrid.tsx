import { memo, type ReactElement, useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles } from '../../theme/create-styles';
import { DayCaption } from '../agenda/DayCaption';
import { Avatar } from '../common/Avatar';
import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { Touchable } from '../common/Touchable';
import { WorkloadCount } from '../orders/WorkloadCount';
import type { BoardCell, BoardLayout } from './board-layout';
import { BoardCard } from './BoardCard';
import { DragArea } from './DragArea';
import { DropTarget } from './DropTarget';
import { useCellActions } from './useCellActions';

const NAME_COLUMN_WIDTH = 124;
/** Later rows are usually below the viewport, so they render after the first paint. */
const EAGER_ROW_COUNT = 3;

/** The desktop board: technicians by days, with every order as a card. */
export function BoardGrid({ columns, rows, summaries }: BoardLayout): ReactElement {
  const { t } = useTranslation('agenda');
  const styles = useStyles();
  const today = useToday();
  // A scroll bar narrows the rows, and the day headings must stay above their columns.
  const [rowWidth, setRowWidth] = useState(0);
  const deferredRows = useDeferredValue(rows, []);
  const displayedRows = [...rows.slice(0, EAGER_ROW_COUNT), ...deferredRows.slice(EAGER_ROW_COUNT)];

  return (
    <View style={styles.page}>
      <Card style={styles.grid}>
        <View style={[styles.headerRow, rowWidth > 0 && { width: rowWidth }]}>
          <View style={styles.nameCell} />
          {columns.map(({ date, summaries: daySummaries }) => (
            <View
              key={date}
              style={[styles.cell, styles.dayHeader, date === today && styles.today]}
            >
              <View style={styles.dayCaption}>
                <DayCaption date={date} color={date === today ? 'primary' : undefined} />
              </View>
              <WorkloadCount summaries={daySummaries} />
            </View>
          ))}
        </View>
        <DragArea
          weekSummaries={summaries}
          contentContainerStyle={styles.rows}
          onContentSizeChange={(width) => setRowWidth(width)}
        >
          {displayedRows.map((row, index) => (
            <GridRow key={index} row={row} />
          ))}
        </DragArea>
      </Card>
      <Text variant="small" color="secondary">
        {t('board.hint')}
      </Text>
    </View>
  );
}

const GridRow = memo(function GridRow({ row }: { row: BoardLayout['rows'][number] }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      <View style={styles.nameCell}>
        <Avatar name={row.name} />
        <Text role="heading" aria-level={2} variant="label">
          {row.name}
        </Text>
        <WorkloadCount summaries={row.summaries} />
      </View>
      {row.cells.map((cell, weekdayIndex) => (
        <GridCell key={weekdayIndex} cell={cell} />
      ))}
    </View>
  );
});

function GridCell({ cell }: { cell: BoardCell }): ReactElement {
  const styles = useStyles();
  const { label, scheduleLabel, scheduleOrder } = useCellActions(cell);
  const [isHovered, setIsHovered] = useState(false);

  return (
    <DropTarget
      role="group"
      aria-label={label}
      technicianId={cell.technicianId}
      scheduledDate={cell.date}
      onPointerEnter={() => setIsHovered(true)}
      onPointerLeave={() => setIsHovered(false)}
      style={styles.cell}
    >
      {cell.entries.map((entry) => (
        <BoardCard key={entry.summary.id} {...entry} />
      ))}
      <Touchable aria-label={scheduleLabel} onPress={scheduleOrder} style={styles.freeSpace}>
        {(isHovered || cell.entries.length === 0) && (
          <Icon name="plus" color={isHovered ? 'primary' : 'secondary'} />
        )}
      </Touchable>
    </DropTarget>
  );
}

const useStyles = createStyles(({ colors, tones, spacing, radii }) => ({
  page: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.xxl, paddingVertical: spacing.md },
  grid: { flex: 1, gap: 0, padding: 0, overflow: 'hidden' },
  headerRow: { flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.border },
  rows: { flexGrow: 1 },
  row: { flexGrow: 1, flexDirection: 'row', borderBottomWidth: 1, borderColor: colors.divider },
  nameCell: { width: NAME_COLUMN_WIDTH, gap: spacing.xs, padding: spacing.md },
  cell: {
    flex: 1,
    gap: spacing.xs,
    padding: spacing.xs,
    borderLeftWidth: 1,
    borderColor: colors.divider,
  },
  dayHeader: { alignItems: 'center', gap: 0, paddingVertical: spacing.sm },
  dayCaption: { flexDirection: 'row', alignItems: 'baseline', gap: spacing.xs },
  today: { backgroundColor: tones.primary.tint },
  freeSpace: {
    // Reached only in the fullest cell of a row.
    minHeight: spacing.xxl,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
}));
