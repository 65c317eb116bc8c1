import { type ReactElement, type ReactNode, useState } from 'react';
import { type FieldPath, get, useFormState } from 'react-hook-form';
import { View } from 'react-native';

import type { CorrectionDraft } from '@suindara/shared/rules/correction-draft';

import { createStyles } from '../../../theme/create-styles';
import { Icon } from '../../common/Icon';
import { ListRow } from '../../common/ListRow';
import { Text } from '../../common/Text';

interface FieldGroupProps {
  title: string;
  /** The values, shown while the group is collapsed. */
  summary: string | null;
  /** The group expands when one of these fields is invalid. */
  names: FieldPath<CorrectionDraft>[];
  isInitiallyExpanded?: boolean;
  children: ReactNode;
}

export function FieldGroup({
  title,
  summary,
  names,
  isInitiallyExpanded = false,
  children,
}: FieldGroupProps): ReactElement {
  const styles = useStyles();
  const { errors } = useFormState<CorrectionDraft>({ name: names });
  const [isExpanded, setIsExpanded] = useState(isInitiallyExpanded);
  if (!isExpanded && names.some((name) => get(errors, name))) setIsExpanded(true);

  return (
    <View role="group" aria-label={title}>
      <ListRow
        title={title}
        aria-expanded={isExpanded}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => setIsExpanded(!isExpanded)}
      >
        {!isExpanded && !!summary && (
          <Text variant="small" color="secondary" numberOfLines={2}>
            {summary}
          </Text>
        )}
      </ListRow>
      {isExpanded && <View style={styles.fields}>{children}</View>}
    </View>
  );
}

const useStyles = createStyles(({ spacing }) => ({
  fields: { gap: spacing.md, padding: spacing.lg, paddingTop: spacing.xs },
}));
