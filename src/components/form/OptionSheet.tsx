import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { normalizeSearchText } from '../../utils/normalizeSearchText';
import { Button } from '../Button';
import type { Option } from '../Option';
import { Sheet } from '../overlay/Sheet';
import { Text } from '../Text';
import { ChoiceRow } from './ChoiceRow';
import { SearchField } from './SearchField';

const MAX_OPTIONS_WITHOUT_SEARCH = 8;
const MAX_VISIBLE_OPTIONS = 60;

interface OptionSheetProps<Value extends string> {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  options: readonly Option<Value>[];
  selectedValues: readonly Value[];
  /** Called with the pressed option. A single-choice sheet then closes. */
  onSelect: (value: Value) => void;
  isMultiple?: boolean;
  /** Adds a first option that stands for no selection. */
  emptyOption?: { label: string; onSelect: () => void };
}

export function OptionSheet<Value extends string>({
  isOpen,
  onClose,
  title,
  options,
  selectedValues,
  onSelect,
  isMultiple = false,
  emptyOption,
}: OptionSheetProps<Value>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  if (!isOpen) return null;

  const normalizedQuery = normalizeSearchText(query.trim());
  const matches = options.filter(option =>
    normalizeSearchText(option.label).includes(normalizedQuery),
  );
  const kind = isMultiple ? 'checkbox' : 'radio';
  const closeSheet = () => {
    setQuery('');
    onClose();
  };
  const finishSelection = () => {
    if (!isMultiple) closeSheet();
  };
  return (
    <Sheet
      isOpen
      onClose={closeSheet}
      title={title}
      subheader={
        options.length > MAX_OPTIONS_WITHOUT_SEARCH && (
          <SearchField
            value={query}
            onChangeText={setQuery}
            placeholder={t('common.actions.search')}
          />
        )
      }
      footer={
        isMultiple && (
          <Button label={t('common.actions.done')} onPress={closeSheet} className="flex-1" />
        )
      }
    >
      <View className="-my-2">
        {emptyOption && !normalizedQuery && (
          <ChoiceRow
            kind={kind}
            label={emptyOption.label}
            isChecked={selectedValues.length === 0}
            onPress={() => {
              emptyOption.onSelect();
              finishSelection();
            }}
          />
        )}
        {matches.slice(0, MAX_VISIBLE_OPTIONS).map(option => (
          <ChoiceRow
            key={option.value}
            kind={kind}
            label={option.label}
            description={option.description}
            isChecked={selectedValues.includes(option.value)}
            onPress={() => {
              onSelect(option.value);
              finishSelection();
            }}
          />
        ))}
      </View>
      {matches.length === 0 && (
        <Text color="muted">
          {t(normalizedQuery ? 'common.form.noMatches' : 'common.form.noOptions')}
        </Text>
      )}
      {matches.length > MAX_VISIBLE_OPTIONS && (
        <Text color="muted">{t('common.form.moreMatches')}</Text>
      )}
    </Sheet>
  );
}
