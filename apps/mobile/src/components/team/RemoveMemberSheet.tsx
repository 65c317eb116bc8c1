import type { ReactElement } from 'react';
import { z } from 'zod';

import { idSchema } from '@suindara/shared/schemas/fields';
import type { Member } from '@suindara/shared/schemas/member';

import { useAppDispatch } from '../../hooks/useAppDispatch';
import { useAppForm } from '../../hooks/useAppForm';
import { useMemberWorkload } from '../../hooks/useMemberWorkload';
import { useReadOnlyReason } from '../../hooks/useReadOnlyReason';
import { useRows } from '../../hooks/useRows';
import { useSessionApi } from '../../hooks/useSessionApi';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useTranslation } from '../../hooks/useTranslation';
import { syncNow } from '../../store/sync-thunks';
import { Banner } from '../common/Banner';
import { FormSheet } from '../common/form/FormSheet';
import { SelectField } from '../common/form/SelectField';
import { Text } from '../common/Text';

const removalSchema = z.object({ successorId: idSchema.nullable() });

interface RemoveMemberSheetProps {
  member: Member;
  onClose: () => void;
}

export function RemoveMemberSheet({ member, onClose }: RemoveMemberSheetProps): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const dispatch = useAppDispatch();
  const api = useSessionApi();
  const showSnackbar = useSnackbar();
  const readOnlyReason = useReadOnlyReason();
  const { orderCount, planCount, isLoading, reassignWorkload } = useMemberWorkload(member.id);
  const successorOptions = useRows('members')
    .filter(({ id }) => id !== member.id)
    .map(({ id, name, role }) => ({
      value: id,
      label: name,
      description: t(`common:roles.${role}`),
    }));

  const form = useAppForm({
    schema: removalSchema,
    defaultValues: { successorId: null },
    async onSubmit({ successorId }) {
      // An admin who removes themselves cannot push afterwards, so the reassignment goes first.
      if (successorId) {
        await reassignWorkload(successorId);
        await dispatch(syncNow());
      }
      await api.members.removeMember(member.id);
      await dispatch(syncNow());
      onClose();
      showSnackbar(t('removal.done', { name: member.name }));
    },
  });

  const workload = [
    orderCount > 0 && t('removal.openOrders', { count: orderCount }),
    planCount > 0 && t('removal.plans', { count: planCount }),
  ]
    .filter(Boolean)
    .join(' · ');

  return (
    <FormSheet
      form={form}
      title={t('removal.title', { name: member.name })}
      submitLabel={t('removal.action')}
      submitTone="error"
      disabledReason={isLoading ? t('common:loading') : null}
      hasUnsavedChanges={false}
      onClose={onClose}
    >
      <Text color="secondary">{t('removal.message')}</Text>
      {!!workload && (
        <>
          <Banner tone="warning" title={workload} message={t('removal.workloadHint')} />
          <SelectField
            control={form.control}
            name="successorId"
            label={t('removal.successor')}
            options={[...successorOptions, { value: null, label: t('removal.noSuccessor') }]}
            disabled={!!readOnlyReason}
            hint={readOnlyReason ?? undefined}
          />
        </>
      )}
    </FormSheet>
  );
}
