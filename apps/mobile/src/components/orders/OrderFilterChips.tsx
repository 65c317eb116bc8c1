import { memo, type ReactElement, useState } from 'react';

import { formatDate } from '@suindara/shared/formats/calendar-date';
import { ORDER_STATUSES } from '@suindara/shared/schemas/service-order';

import { useLocale } from '../../hooks/useLocale';
import { usePermission } from '../../hooks/usePermission';
import { useRows } from '../../hooks/useRows';
import { useTranslation } from '../../hooks/useTranslation';
import type { Option } from '../../types/option';
import { Chip } from '../common/Chip';
import { ChipRow } from '../common/ChipRow';
import { DatePicker } from '../common/DatePicker';
import { OptionSheet } from '../common/OptionSheet';
import { ORDER_PERIODS, type OrderFilters } from './order-filters';

interface OrderFilterChipsProps extends Omit<OrderFilters, 'search'> {
  onChange: (changes: Partial<OrderFilters>) => void;
}

export const OrderFilterChips = memo(function OrderFilterChips({
  onChange,
  ...filters
}: OrderFilterChipsProps): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const locale = useLocale();
  const members = useRows('members');
  const canViewAllOrders = usePermission('viewAllOrders');
  const [isCalendarOpen, setIsCalendarOpen] = useState(false);

  return (
    <>
      <ChipRow isScrollable>
        <FilterChip
          title={t('list.status')}
          emptyLabel={t('list.anyStatus')}
          value={filters.status}
          options={[
            ...ORDER_STATUSES.map((value) => ({ value, label: t(`common:statuses.${value}`) })),
            { value: 'overdue' as const, label: t('flags.overdue') },
          ]}
          onChange={(status) => onChange({ status })}
        />
        {canViewAllOrders && (
          <FilterChip
            title={t('fields.technician')}
            emptyLabel={t('list.anyTechnician')}
            value={filters.technicianId}
            options={members.map(({ id, name }) => ({ value: id, label: name }))}
            onChange={(technicianId) => onChange({ technicianId })}
          />
        )}
        <FilterChip
          title={t('fields.date')}
          emptyLabel={t('list.anyDate')}
          value={filters.period}
          valueLabel={filters.date ? formatDate(filters.date, locale) : undefined}
          options={ORDER_PERIODS.map((value) => ({ value, label: t(`list.periods.${value}`) }))}
          onChange={(period) =>
            period === 'day' ? setIsCalendarOpen(true) : onChange({ period, date: null })
          }
        />
      </ChipRow>
      {isCalendarOpen && (
        <DatePicker
          title={t('fields.date')}
          value={filters.date}
          onChange={(date) => onChange({ period: 'day', date })}
          onClose={() => setIsCalendarOpen(false)}
        />
      )}
    </>
  );
});

interface FilterChipProps<Value> {
  title: string;
  /** The label of the option that removes the filter. */
  emptyLabel: string;
  options: Option<Value>[];
  value: Value | null;
  valueLabel?: string;
  onChange: (value: Value | null) => void;
}

function FilterChip<Value>({
  title,
  emptyLabel,
  options,
  value,
  valueLabel = options.find((option) => option.value === value)?.label,
  onChange,
}: FilterChipProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        role="button"
        label={valueLabel ?? title}
        aria-label={valueLabel && `${title}: ${valueLabel}`}
        trailingIcon="chevron-down"
        isSelected={value !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <OptionSheet
          title={title}
          options={[{ value: null, label: emptyLabel }, ...options]}
          value={value}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </>
  );
}
