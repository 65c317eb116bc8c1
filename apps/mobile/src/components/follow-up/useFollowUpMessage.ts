import { formatDate } from '@suindara/shared/formats/calendar-date';
import { buildWhatsAppUrl } from '@suindara/shared/formats/phone';
import type { FollowUp } from '@suindara/shared/rules/follow-up';

import { useCompany } from '../../hooks/useCompany';
import { useServices } from '../../hooks/useServices';
import { useTranslation } from '../../hooks/useTranslation';
import type { OrderSummary } from '../../storage/order-summary';
import { useVisitContact } from '../execution/useVisitContact';

/** Returns a function that opens WhatsApp with the follow-up's message to the client. */
export function useFollowUpMessage(
  { kind, order, dueDate }: FollowUp<OrderSummary>,
  serviceNames: string,
): () => Promise<void> {
  const { t } = useTranslation('followUp');
  const { links } = useServices();
  const company = useCompany();
  const { clientName, phone } = useVisitContact(order);

  return () => {
    // The client reads the message, so it is in the language of the company's documents.
    const message = t(`messages.${kind}`, {
      lng: company.documentLocale,
      client: clientName,
      company: company.name,
      services: serviceNames,
      date: formatDate(dueDate, company.documentLocale),
    });
    return links.openUrl(buildWhatsAppUrl(phone, message));
  };
}
