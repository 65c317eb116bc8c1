import type { ReactElement } from 'react';
import { View } from 'react-native';

import { applyCorrections } from '@suindara/shared/rules/corrections';
import type {
  DocumentRequirement,
  RegulatedItem,
} from '@suindara/shared/rules/document-requirements';
import { hasPermission } from '@suindara/shared/rules/permissions';
import type { ServiceOrder } from '@suindara/shared/schemas/service-order';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCompany } from '../../hooks/useCompany';
import { usePermission } from '../../hooks/usePermission';
import { useRows } from '../../hooks/useRows';
import { useTranslation } from '../../hooks/useTranslation';
import { ListRow } from '../common/ListRow';
import { RowGroup } from '../common/RowGroup';
import { Section } from '../common/Section';
import { useCompanyDataUpdate } from './correction/useCompanyDataUpdate';

const ORDER_TAB_BY_ITEM = {
  completedOrder: undefined,
  clientSignature: 'signatures',
  product: 'products',
} as const;

type MissingItem = DocumentRequirement | RegulatedItem;

interface MissingItemListProps {
  title: string;
  description: string;
  items: MissingItem[];
  storedOrder: ServiceOrder;
  /** Called before another screen opens. */
  onNavigate?: () => void;
}

/** Each item links to where it is filled in, or names the people who can fill it in. */
export function MissingItemList({
  items,
  storedOrder,
  onNavigate,
  ...sectionProps
}: MissingItemListProps): ReactElement {
  const { t } = useTranslation('documents');
  const navigation = useAppNavigation();
  const company = useCompany();
  const canCorrect = usePermission('correctOrders');
  const admins = useRows('members').filter(({ role }) => hasPermission(role, 'correctOrders'));
  const updateCompanyData = useCompanyDataUpdate(storedOrder);
  const { id: orderId, issuerSnapshot } = applyCorrections(storedOrder);

  const navigate: typeof navigation.navigate = (name, ...params) => {
    onNavigate?.();
    navigation.navigate(name, ...params);
  };

  function getResolution(item: MissingItem): { description: string; onPress?: () => unknown } {
    if (item === 'completedOrder' || item === 'clientSignature' || item === 'product') {
      if (storedOrder.finishedAt) return { description: t('missing.noticeNotNeeded') };
      const tab = ORDER_TAB_BY_ITEM[item];
      return {
        description: t('missing.openOrder'),
        onPress: () => navigate('OrderDetail', { orderId, tab }),
      };
    }
    if (!canCorrect) {
      return {
        description: t('missing.askAdmin', { names: admins.map(({ name }) => name).join(', ') }),
      };
    }
    if (item === 'targetPests' || item === 'clientInstructions') {
      return {
        description: t('missing.addCorrection'),
        onPress: () => navigate('OrderCorrection', { orderId, group: item }),
      };
    }
    const hasNewValue = !!company[item] && company[item] !== issuerSnapshot?.[item];
    return hasNewValue && updateCompanyData
      ? { description: t('missing.updateOrder'), onPress: updateCompanyData }
      : {
          description: t('missing.openSettings'),
          onPress: () => navigate('CompanySettings', { field: item }),
        };
  }

  return (
    <Section {...sectionProps}>
      <View role="group" aria-label={sectionProps.title}>
        <RowGroup>
          {items.map((item) => (
            <ListRow
              key={item}
              icon="alert-outline"
              tone="warning"
              title={t(`missing.items.${item}`)}
              {...getResolution(item)}
            />
          ))}
        </RowGroup>
      </View>
    </Section>
  );
}
