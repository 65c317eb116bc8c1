import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';

import { REGULATED_ISSUER_FIELDS } from '@suindara/shared/rules/document-requirements';

import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useCompany } from '../../hooks/useCompany';
import { useOrderSummaries } from '../../hooks/useOrderSummaries';
import { useRows } from '../../hooks/useRows';
import { useSessionApi } from '../../hooks/useSessionApi';
import { useStoredValue } from '../../hooks/useStoredValue';
import type { IconName } from '../../types/icon';

const COMPANY_DATA_FIELDS = [...REGULATED_ISSUER_FIELDS.certificate, 'poisonCenterPhone'] as const;
const SIGNATURE_FIELDS = ['techSignaturePath', 'repSignaturePath'] as const;

interface SetupStep {
  name: 'companyData' | 'signatures' | 'product' | 'invite' | 'order';
  icon: IconName;
  isDone: boolean;
  openScreen: () => void;
}

/** True once a second member exists or this device has seen an open invite. */
function useHasInvited(): boolean {
  const api = useSessionApi();
  const [hasSeenInvite, setHasSeenInvite] = useStoredValue<boolean>('setupChecklist.hasSeenInvite');
  const hasInvited = useRows('members').length > 1 || !!hasSeenInvite;

  useFocusEffect(
    useCallback(() => {
      if (hasInvited) return;
      api.invites
        .listOpenInvites()
        .then(({ invites }) => (invites.length > 0 ? setHasSeenInvite(true) : undefined))
        // Invites are not synced, so while offline the step stays open until the next focus.
        .catch(() => undefined);
    }, [api, hasInvited, setHasSeenInvite]),
  );
  return hasInvited;
}

/** The first-run steps of a company; null while the orders load. */
export function useSetupSteps(): SetupStep[] | null {
  const { navigate } = useAppNavigation();
  const company = useCompany();
  const products = useRows('products');
  const hasInvited = useHasInvited();
  const { summaries, isLoading } = useOrderSummaries({ limit: 1, newestFirst: true });
  if (isLoading) return null;

  const missingDataField = COMPANY_DATA_FIELDS.find((field) => !company[field]);
  const missingSignatureField = SIGNATURE_FIELDS.find((field) => !company[field]);
  return [
    {
      name: 'companyData',
      icon: 'domain',
      isDone: !missingDataField,
      openScreen: () => navigate('CompanySettings', { field: missingDataField }),
    },
    {
      name: 'signatures',
      icon: 'draw',
      isDone: !missingSignatureField,
      openScreen: () => navigate('CompanySettings', { field: missingSignatureField }),
    },
    {
      name: 'product',
      icon: 'flask-outline',
      isDone: products.length > 0,
      openScreen: () => navigate('ProductCatalog'),
    },
    {
      name: 'invite',
      icon: 'account-plus-outline',
      isDone: hasInvited,
      openScreen: () => navigate('Team'),
    },
    {
      name: 'order',
      icon: 'calendar-plus',
      isDone: summaries.length > 0,
      openScreen: () => navigate('OrderEdit'),
    },
  ];
}
