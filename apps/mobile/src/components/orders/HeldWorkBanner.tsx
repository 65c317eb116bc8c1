import { type ReactElement, useState } from 'react';

import { formatOrderNumber } from '@suindara/shared/formats/order-number';
import type { HeldWork } from '@suindara/shared/schemas/held-work';

import { useConfirm } from '../../hooks/useConfirm';
import { useOrder } from '../../hooks/useOrder';
import { useReadOnlyReason } from '../../hooks/useReadOnlyReason';
import { useRow } from '../../hooks/useRow';
import { useRowWriter } from '../../hooks/useRowWriter';
import { useTranslation } from '../../hooks/useTranslation';
import { Banner } from '../common/Banner';
import { PrimaryAction } from '../common/PrimaryAction';
import { Sheet } from '../common/Sheet';
import { HeldWorkDetails } from './HeldWorkDetails';
import { ORDER_FLAG_APPEARANCE } from './order-flag-appearance';

interface HeldWorkBannerProps {
  heldWork: HeldWork;
  /** For a screen that does not already name the order. */
  showOrder?: boolean;
}

/** Announces field work that could not be applied to its order, and opens it for review. */
export function HeldWorkBanner({ heldWork, showOrder }: HeldWorkBannerProps): ReactElement {
  const { t } = useTranslation(['orders', 'common']);
  const { order } = useOrder(heldWork.orderId);
  const client = useRow('clients', order?.clientId ?? null);
  const author = useRow('members', heldWork.memberId);
  const readOnlyReason = useReadOnlyReason();
  const confirm = useConfirm();
  const { deleteRow } = useRowWriter('heldWork');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  const isReviewed = heldWork.deletedAt !== null;
  const title = t(isReviewed ? 'heldWork.reviewedTitle' : 'heldWork.title');
  const orderLabel = order
    ? `${t('common:orderNumber', { number: formatOrderNumber(order) })} · ${client?.name ?? ''}`
    : heldWork.completionSnapshot?.clientName;
  const authorLabel = author
    ? t('heldWork.author', { name: author.name })
    : t('heldWork.unknownAuthor');
  const explanation = `${authorLabel}. ${t(`heldWork.reasons.${heldWork.reason}`)}`;

  async function markReviewed(): Promise<void> {
    // Reviewed work stays on its order, so it is out of reach only when that cannot be opened.
    const isConfirmed =
      order?.deletedAt === null ||
      (await confirm({
        title: t('heldWork.confirmTitle'),
        message: t('heldWork.confirmMessage'),
        confirmLabel: t('common:actions.confirm'),
      }));
    if (!isConfirmed) return;
    await deleteRow(heldWork.id);
    setIsSheetOpen(false);
  }

  return (
    <>
      <Banner
        {...ORDER_FLAG_APPEARANCE.heldWork}
        {...(isReviewed && { tone: 'neutral' })}
        title={title}
        message={(showOrder && orderLabel) || explanation}
        action={{
          label: t(isReviewed ? 'edit.view' : 'heldWork.review'),
          onPress: () => setIsSheetOpen(true),
        }}
      />
      {isSheetOpen && (
        <Sheet
          title={title}
          subtitle={orderLabel}
          onClose={() => setIsSheetOpen(false)}
          footer={
            !isReviewed && (
              <PrimaryAction
                label={t('heldWork.markReviewed')}
                disabledReason={readOnlyReason}
                onPress={markReviewed}
              />
            )
          }
        >
          <Banner tone="neutral" message={`${explanation} ${t('heldWork.notPrinted')}`} />
          <HeldWorkDetails heldWork={heldWork} />
        </Sheet>
      )}
    </>
  );
}
