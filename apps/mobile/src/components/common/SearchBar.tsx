import type { ReactElement } from 'react';

import { MAX_SHORT_TEXT_LENGTH } from '@suindara/shared/schemas/limits';

import { useActionHandler } from '../../hooks/useActionHandler';
import { useTranslation } from '../../hooks/useTranslation';
import { createStyles } from '../../theme/create-styles';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { InputBox, type InputBoxProps } from './InputBox';

interface SearchBarProps extends Omit<InputBoxProps, 'label'> {
  value: string;
  onChangeText: (query: string) => void;
  /** Also the accessible name. */
  placeholder?: string;
}

export function SearchBar({ placeholder, ...inputProps }: SearchBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const label = placeholder ?? t('actions.search');
  const clearText = useActionHandler(() => inputProps.onChangeText(''));
  return (
    <InputBox
      role="searchbox"
      label={label}
      placeholder={label}
      enterKeyHint="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_SHORT_TEXT_LENGTH}
      leading={<Icon name="magnify" style={styles.icon} />}
      trailing={
        inputProps.value !== '' && (
          <IconButton icon="close" label={t('fields.clearSearch')} onPress={clearText} />
        )
      }
      {...inputProps}
    />
  );
}

const useStyles = createStyles(({ spacing }) => ({
  icon: { marginLeft: spacing.md, marginRight: -spacing.xs },
}));
