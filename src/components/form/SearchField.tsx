import { useTranslation } from 'react-i18next';
import { IconButton } from '../IconButton';
import { InputBox } from './TextField';

interface SearchFieldProps {
  value: string;
  onChangeText: (text: string) => void;
  /** Also the accessibility label. */
  placeholder: string;
  className?: string;
}

export function SearchField(props: SearchFieldProps) {
  const { t } = useTranslation();
  const clearButton = props.value !== '' && (
    <IconButton
      icon="close-circle"
      accessibilityLabel={t('common.form.clearSearch')}
      onPress={() => props.onChangeText('')}
    />
  );
  return (
    <InputBox
      {...props}
      accessibilityLabel={props.placeholder}
      icon="magnify"
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={clearButton}
    />
  );
}
