import { type ReactElement, useState } from 'react';

import { Card } from '@suindara/mobile/src/components/common/Card';
import { ChoiceChips } from '@suindara/mobile/src/components/common/ChoiceChips';
import { FieldFrame } from '@suindara/mobile/src/components/common/form/FieldFrame';
import { Section } from '@suindara/mobile/src/components/common/Section';
import { useAppDispatch } from '@suindara/mobile/src/hooks/useAppDispatch';
import { useSubscription } from '@suindara/mobile/src/hooks/useSubscription';
import { syncNow } from '@suindara/mobile/src/store/sync-thunks';

import { type FakeBillingService, STORE_BEHAVIORS } from './fake-billing-service';
import { useDevTexts } from './useDevTexts';

const STATUSES = ['trial', 'active', 'expired'] as const;

export function BillingControl({ billing }: { billing: FakeBillingService }): ReactElement {
  const texts = useDevTexts();
  const dispatch = useAppDispatch();
  const { status } = useSubscription();
  const [behavior, setBehavior] = useState(billing.behavior);

  return (
    <Section title={texts.storeSimulator} description={texts.developmentOnly}>
      <Card>
        <FieldFrame label={texts.setStatus}>
          <ChoiceChips
            label={texts.setStatus}
            options={STATUSES.map((value) => ({ value, label: texts.statuses[value] }))}
            value={status}
            onChange={async (nextStatus) => {
              await billing.setStatus(nextStatus);
              await dispatch(syncNow());
            }}
          />
        </FieldFrame>
        <FieldFrame label={texts.storeBehavior}>
          <ChoiceChips
            label={texts.storeBehavior}
            options={STORE_BEHAVIORS.map((value) => ({ value, label: texts.behaviors[value] }))}
            value={behavior}
            onChange={(nextBehavior) => {
              billing.behavior = nextBehavior;
              setBehavior(nextBehavior);
            }}
          />
        </FieldFrame>
      </Card>
    </Section>
  );
}
