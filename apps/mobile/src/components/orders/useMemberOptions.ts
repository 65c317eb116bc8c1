import { useRowReader } from '../../hooks/useRowReader';
import { useRows } from '../../hooks/useRows';
import { useTranslation } from '../../hooks/useTranslation';
import type { Option } from '../../types/option';

/** Active members, technicians first. A removed member is listed only while in `selectedIds`. */
export function useMemberOptions(selectedIds: readonly string[]): Option[] {
  const { t } = useTranslation();
  const rows = useRowReader();
  const removedMembers = selectedIds
    .flatMap((id) => rows.getRow('members', id) ?? [])
    .filter((member) => !member.active);
  return [...useRows('members'), ...removedMembers]
    .sort((left, right) => Number(right.role === 'technician') - Number(left.role === 'technician'))
    .map(({ id, name, role }) => ({ value: id, label: name, description: t(`roles.${role}`) }));
}
