import { useTranslation } from 'react-i18next';

import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

interface SearchFieldProps extends TextFieldProps {
  onChangeText: (text: string) => void;
}

/** A TextField with a search icon and a clear button. Its label is shown as the placeholder. */
export function SearchField(props: SearchFieldProps): React.JSX.Element {
  const { t } = useTranslation();
  const clearButton = (
    <IconButton
      icon="close-circle"
      color="textMuted"
      label={t('common.clear')}
      onPress={() => props.onChangeText('')}
    />
  );

  return (
    <TextField
      role="searchbox"
      icon="search-outline"
      isLabelHidden
      placeholder={props.label}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={props.value !== '' && clearButton}
      {...props}
    />
  );
}
