import { useTranslation } from 'react-i18next';

import {
  Button,
  Chip,
  ChipRow,
  Field,
  MultiSelectField,
  Sheet,
  SwitchField,
  TextField,
  toggleValue,
} from '../../../components';
import { EMPTY_FILTERS, type AccountFilters } from '../../../features/accounts/accountFilters';
import { extractDigits } from '../../../features/accounts/accountIndex';
import { useListFilters, type ListFilterName } from './useListFilters';

const CHIP_FILTER_NAMES: ListFilterName[] = ['statuses', 'tiers', 'channels'];

interface FilterSheetProps {
  isOpen: boolean;
  onClose: () => void;
  filters: AccountFilters;
  onChange: (changes: Partial<AccountFilters>) => void;
  matchCount: number;
}

export function FilterSheet({ isOpen, onClose, filters, onChange, matchCount }: FilterSheetProps) {
  const { t } = useTranslation();
  const listFilters = useListFilters(filters);
  return (
    <Sheet
      isOpen={isOpen}
      onClose={onClose}
      title={t('accounts.filters.title')}
      footer={
        <>
          <Button
            variant="secondary"
            label={t('common.actions.clear')}
            accessibilityLabel={t('accounts.filters.clear')}
            onPress={() => onChange(EMPTY_FILTERS)}
          />
          <Button
            label={t('accounts.filters.show', { count: matchCount })}
            onPress={onClose}
            className="flex-1"
          />
        </>
      }
    >
      {listFilters.map(({ name, label, options }) => {
        const values: string[] = filters[name];
        return CHIP_FILTER_NAMES.includes(name) ? (
          <Field key={name} label={label}>
            <ChipRow isWrapping>
              {options.map(option => (
                <Chip
                  key={option.value}
                  label={option.label}
                  isSelected={values.includes(option.value)}
                  onPress={() => onChange({ [name]: toggleValue(values, option.value) })}
                />
              ))}
            </ChipRow>
          </Field>
        ) : (
          <MultiSelectField
            key={name}
            label={label}
            placeholder={t('accounts.filters.any')}
            options={options}
            value={values}
            onChange={nextValues => onChange({ [name]: nextValues })}
          />
        );
      })}
      <TextField
        label={t('accounts.filters.notVisitedField')}
        placeholder={t('accounts.filters.any')}
        inputMode="numeric"
        maxLength={3}
        value={filters.notVisitedDays?.toString() ?? ''}
        onChangeText={text => onChange({ notVisitedDays: Number(extractDigits(text)) || null })}
      />
      <SwitchField
        label={t('accounts.filters.archivedOnly')}
        hint={t('accounts.filters.archivedHint')}
        value={filters.isArchived}
        onChange={isArchived => onChange({ isArchived })}
      />
    </Sheet>
  );
}
