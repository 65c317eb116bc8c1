import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { type Role, ROLES } from '@suindara/shared/schemas/member';

import { useTranslation } from '../../hooks/useTranslation';
import { OptionRow } from '../common/OptionRow';
import { PrimaryAction } from '../common/PrimaryAction';
import { Sheet, type SheetProps } from '../common/Sheet';

const ROLES_BY_ASCENDING_ACCESS = [...ROLES].reverse();

interface RoleSheetProps extends Pick<SheetProps, 'title' | 'subtitle' | 'onClose'> {
  defaultRole: Role;
  submitLabel: string;
  onSubmit: (role: Role) => Promise<void>;
}

export function RoleSheet({
  defaultRole,
  submitLabel,
  onSubmit,
  ...sheetProps
}: RoleSheetProps): ReactElement {
  const { t } = useTranslation(['team', 'common']);
  const [selectedRole, setSelectedRole] = useState(defaultRole);
  return (
    <Sheet
      {...sheetProps}
      isPadded={false}
      footer={<PrimaryAction label={submitLabel} onPress={() => onSubmit(selectedRole)} />}
    >
      <View role="radiogroup" aria-label={t('role')}>
        {ROLES_BY_ASCENDING_ACCESS.map((role) => (
          <OptionRow
            key={role}
            label={t(`common:roles.${role}`)}
            description={t(`roleDescriptions.${role}`)}
            isChecked={role === selectedRole}
            onPress={() => setSelectedRole(role)}
          />
        ))}
      </View>
    </Sheet>
  );
}
