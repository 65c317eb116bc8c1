import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { useActionHandler } from '../../hooks/useActionHandler';
import { useIsReadOnly } from '../../hooks/useIsReadOnly';
import { usePermission } from '../../hooks/usePermission';
import { useSnackbar } from '../../hooks/useSnackbar';
import { useStoredValue } from '../../hooks/useStoredValue';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles } from '../../theme/create-styles';
import { Button } from '../common/Button';
import { IconButton } from '../common/IconButton';
import { ListRow } from '../common/ListRow';
import { ProgressBar } from '../common/ProgressBar';
import { RowGroup } from '../common/RowGroup';
import { Text } from '../common/Text';
import { useSetupSteps } from './useSetupSteps';

/** A new admin's first steps. Once they are complete or hidden, nothing is queried again. */
export function SetupChecklist(): ReactElement | null {
  const canManageCompany = usePermission('manageCompany');
  const isReadOnly = useIsReadOnly();
  const [isHidden, setIsHidden] = useStoredValue<boolean>('setupChecklist.isHidden');
  return canManageCompany && !isReadOnly && !isHidden ? (
    <StepList setIsHidden={setIsHidden} />
  ) : null;
}

interface StepListProps {
  setIsHidden: (isHidden: boolean) => Promise<void>;
}

function StepList({ setIsHidden }: StepListProps): ReactElement | null {
  const { t } = useTranslation(['company', 'common']);
  const styles = useStyles();
  const showSnackbar = useSnackbar();
  const steps = useSetupSteps();
  const isComplete = !!steps?.every(({ isDone }) => isDone);
  const storeCompletion = useActionHandler(() => setIsHidden(true));

  useEffect(() => {
    if (isComplete) storeCompletion();
  }, [isComplete, storeCompletion]);
  if (!steps || isComplete) return null;

  async function hideChecklist(): Promise<void> {
    await setIsHidden(true);
    showSnackbar(t('setup.hidden'), {
      action: { label: t('common:actions.undo'), onPress: () => setIsHidden(false) },
    });
  }

  const pendingSteps = steps.filter(({ isDone }) => !isDone);
  const doneCount = steps.length - pendingSteps.length;
  const progressLabel = t('setup.progress', { doneCount, stepCount: steps.length });
  return (
    <RowGroup>
      <View style={styles.header}>
        <View style={styles.titles}>
          <Text role="heading" aria-level={2} variant="bodyStrong">
            {t('setup.title')}
          </Text>
          <Text variant="small" color="secondary">
            {progressLabel}
          </Text>
        </View>
        <ProgressBar progress={doneCount / steps.length} label={progressLabel} />
        <IconButton
          icon="close"
          label={t('setup.hide')}
          onPress={hideChecklist}
          style={styles.hideButton}
        />
      </View>
      {pendingSteps.map(({ name, icon, openScreen, skipStep }) => (
        <ListRow
          key={name}
          icon={icon}
          title={t(`setup.steps.${name}.title`)}
          description={t(`setup.steps.${name}.description`)}
          actions={skipStep && <Button variant="text" label={t('setup.skip')} onPress={skipStep} />}
          onPress={openScreen}
        />
      ))}
    </RowGroup>
  );
}

const useStyles = createStyles(({ spacing, sizes }) => ({
  header: { gap: spacing.sm, padding: spacing.lg },
  titles: { gap: spacing.xxs, paddingRight: sizes.touchTarget - spacing.md },
  hideButton: { position: 'absolute', top: spacing.xs, right: spacing.xs },
}));
