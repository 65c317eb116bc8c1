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
  /** Marks an optional step as done. */
  skipStep?: () => Promise<void>;
}

/** Done once a second member exists, this device has seen an open invite, or the user skips it. */
function useInviteStep(): Pick<SetupStep, 'isDone' | 'skipStep'> {
  const api = useSessionApi();
  const [isStoredAsDone, storeIsDone] = useStoredValue<boolean>('setupChecklist.isInviteDone');
  const isDone = useRows('members').length > 1 || !!isStoredAsDone;

  useFocusEffect(
    useCallback(() => {
      if (isDone) return;
      api.invites
        .listOpenInvites()
        .then(({ invites }) => (invites.length > 0 ? storeIsDone(true) : undefined))
        // Invites are not synced, so while offline the step stays open until the next focus.
        .catch(() => undefined);
    }, [api, isDone, storeIsDone]),
  );
  return { isDone, skipStep: () => storeIsDone(true) };
}

/** The first-run steps of a company; null while the orders load. */
export function useSetupSteps(): SetupStep[] | null {
  const { navigate } = useAppNavigation();
  const company = useCompany();
  const products = useRows('products');
  const inviteStep = useInviteStep();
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
      ...inviteStep,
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
