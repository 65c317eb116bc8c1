import { formatOrderNumber } from '@suindara/shared/formats/order-number';
import { listOrderServices } from '@suindara/shared/rules/completion-snapshot';
import type { ServiceOrder } from '@suindara/shared/schemas/service-order';

import { useRow } from '../../hooks/useRow';
import { useRowReader } from '../../hooks/useRowReader';
import { useTranslation } from '../../hooks/useTranslation';

type LabeledOrder = Pick<
  ServiceOrder,
  'number' | 'temporaryNumber' | 'clientId' | 'technicianId' | 'serviceTypeIds'
>;

interface OrderLabels {
  numberLabel: string;
  clientName: string;
  technicianName: string;
  serviceNames: string;
}

export function useOrderLabels(order: LabeledOrder): OrderLabels {
  const { t } = useTranslation();
  return {
    numberLabel: t('orderNumber', { number: formatOrderNumber(order) }),
    clientName: useRow('clients', order.clientId)?.name ?? '',
    technicianName: useRow('members', order.technicianId)?.name ?? '',
    serviceNames: listOrderServices(order, useRowReader())
      .map((service) => service.name)
      .join(', '),
  };
}
