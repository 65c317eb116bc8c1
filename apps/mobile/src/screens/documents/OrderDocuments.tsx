import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { listUnavailableMediaKeys } from '@suindara/shared/documents/document-images';
import { formatOrderNumber } from '@suindara/shared/formats/order-number';

import { Card } from '../../components/common/Card';
import { IconButton } from '../../components/common/IconButton';
import { Screen } from '../../components/common/Screen';
import { Sheet } from '../../components/common/Sheet';
import { DocumentActions } from '../../components/documents/DocumentActions';
import { DocumentPreview } from '../../components/documents/DocumentPreview';
import { DocumentRecordPanel } from '../../components/documents/DocumentRecordPanel';
import { DocumentTypeChips } from '../../components/documents/DocumentTypeChips';
import { DocumentWarnings } from '../../components/documents/DocumentWarnings';
import { MissingItemList } from '../../components/documents/MissingItemList';
import { MissingSignatureState } from '../../components/documents/MissingSignatureState';
import {
  type DocumentSelection,
  useOrderDocument,
} from '../../components/documents/useOrderDocument';
import { useIsDesktop } from '../../hooks/useIsDesktop';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles } from '../../theme/create-styles';

const SIDE_PANEL_WIDTH = 328;

export function OrderDocuments(selection: DocumentSelection): ReactElement {
  const { t } = useTranslation(['documents', 'common']);
  const styles = useStyles();
  const isDesktop = useIsDesktop();
  const { missingRequirements, orderDocument } = useOrderDocument(selection);
  const [isPanelOpen, setIsPanelOpen] = useState(false);
  const openPanel = (): void => setIsPanelOpen(true);
  const closePanel = (): void => setIsPanelOpen(false);

  const screenProps = {
    title: t('title'),
    subtitle: t('common:orderNumber', { number: formatOrderNumber(selection.storedOrder) }),
    toolbar: <DocumentTypeChips selectedType={selection.type} />,
  };

  if (!orderDocument) {
    return (
      <Screen {...screenProps} width="wide">
        <MissingItemList
          title={t('missing.title')}
          description={t('missing.hint')}
          items={missingRequirements}
          storedOrder={selection.storedOrder}
        />
      </Screen>
    );
  }

  const { images, ...source } = orderDocument;
  const lacksSignature = listUnavailableMediaKeys(images ?? {}, 'signatures').length > 0;
  const actions = <DocumentActions {...source} lacksSignature={lacksSignature} />;
  const preview = lacksSignature ? (
    <MissingSignatureState />
  ) : (
    <DocumentPreview {...orderDocument} />
  );

  if (isDesktop) {
    return (
      <Screen {...screenProps} width="wide" isScrollable={false}>
        <View style={styles.columns}>
          <Card style={styles.paper}>{preview}</Card>
          <ScrollView style={styles.sidePanel} contentContainerStyle={styles.sidePanelContent}>
            {actions}
            <DocumentWarnings {...orderDocument} />
            <DocumentRecordPanel {...orderDocument} />
          </ScrollView>
        </View>
      </Screen>
    );
  }

  return (
    <Screen
      {...screenProps}
      width="wide"
      isScrollable={false}
      actions={<IconButton icon="history" label={t('revisions.title')} onPress={openPanel} />}
      footer={actions}
    >
      <ScrollView style={styles.warnings} contentContainerStyle={styles.warningsContent}>
        <DocumentWarnings {...orderDocument} onShowDetails={openPanel} />
      </ScrollView>
      {preview}
      {isPanelOpen && (
        <Sheet title={screenProps.subtitle} onClose={closePanel}>
          <DocumentRecordPanel {...orderDocument} onNavigate={closePanel} />
        </Sheet>
      )}
    </Screen>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  columns: { flex: 1, flexDirection: 'row' },
  paper: { flex: 1, overflow: 'hidden', margin: spacing.md, marginLeft: spacing.xxl, padding: 0 },
  sidePanel: { flexGrow: 0, flexShrink: 0, width: SIDE_PANEL_WIDTH },
  sidePanelContent: {
    gap: spacing.lg,
    padding: spacing.xxl,
    paddingTop: spacing.md,
    paddingLeft: spacing.xs,
  },
  // With large text, the warnings would otherwise leave no room for the preview.
  warnings: { flexGrow: 0, flexShrink: 0, maxHeight: '45%' },
  warningsContent: {
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.xs,
    paddingBottom: spacing.sm,
  },
}));
