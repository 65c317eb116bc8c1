import type { ReactElement } from 'react';
import { useFieldArray } from 'react-hook-form';
import { View } from 'react-native';

import type { RepeatProposal } from '@suindara/shared/rules/execution/repeat-visit';

import { useFormatInstant } from '../../../hooks/useFormatInstant';
import { useTranslation } from '../../../hooks/useTranslation';
import { createStyles } from '../../../theme/create-styles';
import { DetailItem } from '../../common/DetailItem';
import { ChoiceField } from '../../common/form/ChoiceField';
import { FormSheet } from '../../common/form/FormSheet';
import { Section } from '../../common/Section';
import { useEditorActions } from '../editors/editor-context';
import { useDraftForm } from '../editors/useDraftForm';
import { useExecution } from '../execution-context';
import { BatchFields } from '../products/BatchFields';
import { useFormatApplication } from '../products/useFormatApplication';
import { TAB_ICONS } from '../tab-icons';
import { useOrderWriter } from '../useOrderWriter';
import {
  BATCH_DECISIONS,
  listProposedProducts,
  listRepeatWrites,
  type ProposedProduct,
  repeatFormSchema,
} from './repeat-form';
import { useRepeatProposal } from './useRepeatProposal';

export function RepeatVisitSheet(): ReactElement | null {
  const proposal = useRepeatProposal();
  return proposal && <RepeatVisitForm proposal={proposal} />;
}

function RepeatVisitForm({ proposal }: { proposal: RepeatProposal }): ReactElement {
  const { t } = useTranslation('execution');
  const formatInstant = useFormatInstant();
  const { order, stationEntries, selectTab } = useExecution();
  const { closeEditor } = useEditorActions();
  const { saveRows } = useOrderWriter(order.id);
  const { pests, equipment, finishedAt } = proposal;
  const form = useDraftForm({
    schema: repeatFormSchema,
    defaultValues: { products: listProposedProducts(proposal) },
    async onSubmit(values) {
      await saveRows(listRepeatWrites(order.id, proposal, values));
      selectTab(stationEntries.length + equipment.length > 0 ? 'equipment' : 'products');
    },
  });

  return (
    <FormSheet
      form={form}
      title={t('repeat.action')}
      subtitle={t('repeat.visitDate', { date: formatInstant(finishedAt, 'date') })}
      submitLabel={t('repeat.submit')}
      onClose={closeEditor}
    >
      {pests.length > 0 && (
        <DetailItem icon={TAB_ICONS.pests} value={pests.map(({ pest }) => pest.name).join(', ')} />
      )}
      {equipment.length > 0 && (
        <DetailItem
          icon={TAB_ICONS.equipment}
          value={equipment
            .map(({ equipmentType, quantity }) => `${quantity} × ${equipmentType.name}`)
            .join(', ')}
        />
      )}
      <ProposedProducts />
    </FormSheet>
  );
}

function ProposedProducts(): ReactElement[] {
  const { t } = useTranslation('execution');
  const styles = useStyles();
  const formatApplication = useFormatApplication();
  const { fields } = useFieldArray<{ products: ProposedProduct[] }>({ name: 'products' });
  return fields.map((product, index) => (
    <View
      key={product.id}
      role="group"
      aria-label={product.productSnapshot.name}
      style={styles.product}
    >
      <Section title={product.productSnapshot.name} description={formatApplication(product)}>
        <BatchFields namePrefix={`products.${index}.`} />
        <ChoiceField
          name={`products.${index}.decision`}
          label={t('repeat.question')}
          options={BATCH_DECISIONS.map((value) => ({ value, label: t(`repeat.${value}`) }))}
        />
      </Section>
    </View>
  ));
}

const useStyles = createStyles(({ colors, spacing }) => ({
  product: { paddingTop: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
}));
