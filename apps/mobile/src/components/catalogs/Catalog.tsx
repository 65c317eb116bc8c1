import { type ComponentType, type ReactElement, useMemo, useState } from 'react';

import type { RootRows } from '@suindara/shared/schemas/tables';

import { useOptionSearch } from '../../hooks/useOptionSearch';
import { useRows } from '../../hooks/useRows';
import { useStoredValue } from '../../hooks/useStoredValue';
import { useTranslation } from '../../hooks/useTranslation';
import type { IconName } from '../../types/icon';
import { Banner } from '../common/Banner';
import { EmptyState } from '../common/EmptyState';
import { List } from '../common/List';
import { ListRow } from '../common/ListRow';
import { NoResultsState } from '../common/NoResultsState';
import { Screen } from '../common/Screen';
import { SearchBar } from '../common/SearchBar';
import type { CatalogEditorProps, CatalogTable } from './catalog-types';

interface CatalogProps<Table extends CatalogTable> {
  table: Table;
  icon: IconName;
  /** The second line of a row, which the search also covers. */
  describeRow: (row: RootRows[Table]) => string | null;
  renderTrailing?: (row: RootRows[Table]) => ReactElement;
  Editor: ComponentType<CatalogEditorProps<Table>>;
  /** Shown above the rows until the user dismisses it. */
  notice?: string;
  /** Shown below the rows or the empty state, except during a search. */
  footer?: ReactElement;
}

/** The searchable list of one catalog, with its editor sheet. */
export function Catalog<Table extends CatalogTable>({
  table,
  icon,
  describeRow,
  renderTrailing,
  Editor,
  notice,
  footer,
}: CatalogProps<Table>): ReactElement {
  const keyPrefix: CatalogTable = table;
  const { t } = useTranslation('catalogs', { keyPrefix });
  const rows = useRows(table);
  const [query, setQuery] = useState('');
  const [editorProps, setEditorProps] = useState<{ row?: RootRows[Table] } | null>(null);
  const [isNoticeDismissed, setIsNoticeDismissed] = useStoredValue<boolean>(
    `catalogNoticeDismissed.${table}`,
  );
  const entries = useMemo(
    () => rows.map((row) => ({ value: row, label: row.name, description: describeRow(row) })),
    [rows, describeRow],
  );
  const matchingEntries = useOptionSearch(entries, query);
  const addAction = { label: t('add'), onPress: () => setEditorProps({}) };
  const isEmpty = rows.length === 0;

  return (
    <>
      <Screen
        title={t('title')}
        hasList={!isEmpty}
        isContentDeferred
        addAction={isEmpty ? undefined : addAction}
        toolbar={
          !isEmpty && <SearchBar placeholder={t('search')} value={query} onChangeText={setQuery} />
        }
      >
        {isEmpty ? (
          <>
            <EmptyState
              icon={icon}
              title={t('emptyTitle')}
              hint={t('emptyHint')}
              action={{ ...addAction, icon: 'plus', variant: 'filled' }}
            />
            {footer}
          </>
        ) : (
          <List
            data={matchingEntries}
            keyExtractor={({ value: row }) => row.id}
            renderItem={({ item: { value: row, description } }) => (
              <ListRow
                title={row.name}
                description={description}
                trailing={renderTrailing?.(row)}
                onPress={() => setEditorProps({ row })}
              />
            )}
            header={
              notice && !isNoticeDismissed && !query ? (
                <Banner message={notice} onDismiss={() => setIsNoticeDismissed(true)} />
              ) : null
            }
            ListFooterComponent={query ? null : footer}
            emptyState={<NoResultsState />}
          />
        )}
      </Screen>
      {editorProps && <Editor {...editorProps} onClose={() => setEditorProps(null)} />}
    </>
  );
}
