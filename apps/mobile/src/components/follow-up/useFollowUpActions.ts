import { useTranslation } from 'react-i18next';

import { addDays, formatDate } from '@suindara/shared/formats/calendar-date';
import { buildWhatsAppUrl } from '@suindara/shared/formats/phone';
import type { FollowUp } from '@suindara/shared/rules/follow-up';
import { isOpenOrder } from '@suindara/shared/rules/order-status';

import { useCompany } from '../../hooks/useCompany';
import { useRow } from '../../hooks/useRow';
import { useServices } from '../../hooks/useServices';
import { useToday } from '../../hooks/useToday';
import type { OrderSummary } from '../../storage/order-summary';
import { useOpenOrderForm } from '../orders/useOpenOrderForm';

interface FollowUpActions {
  /** Opens Order Edit with every field filled in. */
  scheduleVisit: () => void;
  openWhatsApp: () => Promise<void>;
}

export function useFollowUpActions(
  { kind, order, dueDate, serviceTypeIds }: FollowUp<OrderSummary>,
  serviceNames: string,
): FollowUpActions {
  const { t } = useTranslation('followUp');
  const { links } = useServices();
  const company = useCompany();
  const client = useRow('clients', order.clientId);
  const tomorrow = addDays(useToday(), 1);
  const openOrderForm = useOpenOrderForm();

  function scheduleVisit(): void {
    const date = dueDate > tomorrow ? dueDate : tomorrow;
    if (isOpenOrder(order)) return openOrderForm({ orderId: order.id, date });
    openOrderForm({
      clientId: order.clientId,
      clientSiteId: order.clientSiteId ?? undefined,
      technicianId: order.technicianId,
      serviceTypeIds: serviceTypeIds.join(','),
      date,
      time: order.scheduledTime,
    });
  }

  function openWhatsApp(): Promise<void> {
    // The client reads the message, so it is in the language of the company's documents.
    const message = t(`messages.${kind}`, {
      lng: company.documentLocale,
      client: client?.name,
      company: company.name,
      services: serviceNames,
      date: formatDate(dueDate, company.documentLocale),
    });
    const phone = client?.phone ?? client?.contacts.find((contact) => contact.phone)?.phone;
    return links.openUrl(buildWhatsAppUrl(phone ?? null, message));
  }

  return { scheduleVisit, openWhatsApp };
}
