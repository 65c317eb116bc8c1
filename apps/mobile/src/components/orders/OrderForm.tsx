import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import type { z } from 'zod';

import { formatDate } from '@suindara/shared/formats/calendar-date';
import { formatOrderNumber } from '@suindara/shared/formats/order-number';
import { dateSchema, idSchema } from '@suindara/shared/schemas/fields';
import type { ServiceOrder } from '@suindara/shared/schemas/service-order';

import { useAppForm } from '../../hooks/useAppForm';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useLocale } from '../../hooks/useLocale';
import { useReadOnlyReason } from '../../hooks/useReadOnlyReason';
import { useRow } from '../../hooks/useRow';
import { useRowWriter } from '../../hooks/useRowWriter';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useToday } from '../../hooks/useToday';
import { useTranslation } from '../../hooks/useTranslation';
import type { OrderEditParams } from '../../types/routes';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { DetailItem } from '../common/DetailItem';
import { DateField } from '../common/form/DateField';
import { FormScreen } from '../common/form/FormScreen';
import { BookingNotice } from './BookingNotice';
import { useUpdateSchedule } from './useUpdateSchedule';
import { useVisitDefaults, visitFormSchema } from './visit-form';
import { VisitFields } from './VisitFields';
import { WarrantyReturnBanner } from './WarrantyReturnBanner';

const orderFormSchema = visitFormSchema.extend({ scheduledDate: dateSchema });
type OrderFormValues = z.output<typeof orderFormSchema>;

interface OrderFormProps {
  /** Absent for a new order. */
  order?: ServiceOrder;
  params: OrderEditParams;
}

export function OrderForm({ order, params }: OrderFormProps): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const locale = useLocale();
  const today = useToday();
  const { navigate, goBack } = useAppNavigation();
  const { saveRow } = useRowWriter('serviceOrders');
  const updateSchedule = useUpdateSchedule();
  const showSnackbar = useSnackbar();
  const readOnlyReason = useReadOnlyReason();
  const visitDefaults = useVisitDefaults(params);
  const initialVisit = order ?? visitDefaults;
  const parentOrderId = idSchema.safeParse((order ?? params).parentOrderId).data ?? null;
  const warrantyClient = useRow('clients', parentOrderId && initialVisit.clientId);

  async function createOrder(values: OrderFormValues): Promise<void> {
    const orderId = await saveRow(undefined, { ...values, parentOrderId });
    goBack();
    const date = formatDate(values.scheduledDate, locale, 'dayMonth');
    showSnackbar(t('edit.scheduled', { date, time: values.scheduledTime }), {
      action: { label: t('edit.view'), onPress: () => navigate('OrderDetail', { orderId }) },
    });
  }

  async function updateOrder(orderId: string, values: OrderFormValues): Promise<void> {
    await updateSchedule(orderId, values);
    goBack();
    showSnackbar(t('common:saved'));
  }

  const form = useAppForm({
    schema: orderFormSchema,
    defaultValues: {
      ...initialVisit,
      scheduledDate: dateSchema.safeParse(params.date).data ?? order?.scheduledDate ?? today,
    },
    onSubmit: (values) => (order ? updateOrder(order.id, values) : createOrder(values)),
  });
  const scheduledDate = useWatch({ control: form.control, name: 'scheduledDate' });
  const isPastDate = dateSchema.safeParse(scheduledDate).success && scheduledDate < today;

  return (
    <FormScreen
      form={form}
      title={order ? t('edit.title') : t('newOrder')}
      subtitle={order && t('common:orderNumber', { number: formatOrderNumber(order) })}
      disabledReason={order?.finishedAt ? t('edit.completedReason') : readOnlyReason}
    >
      {parentOrderId && <WarrantyReturnBanner parentOrderId={parentOrderId} />}
      {order?.servicePlanId && <Banner icon="repeat" message={t('edit.planNotice')} />}
      <Card>
        {warrantyClient && <DetailItem label={t('fields.client')} value={warrantyClient.name} />}
        <VisitFields
          isClientFixed={!!warrantyClient}
          dateField={
            <DateField
              control={form.control}
              name="scheduledDate"
              label={t('fields.date')}
              warning={isPastDate ? t('edit.pastDate') : undefined}
            />
          }
        >
          <BookingNotice orderId={order?.id} />
        </VisitFields>
      </Card>
    </FormScreen>
  );
}
