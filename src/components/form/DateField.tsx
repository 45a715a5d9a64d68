import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useFormatters } from '../../i18n';
import { usePlatform } from '../../platform';
import { useTheme } from '../../theme';
import { IconButton } from '../IconButton';
import { Field, PickerBox, type FieldProps } from './Field';

export interface DateFieldProps extends FieldProps {
  /** `YYYY-MM-DD`, as are the limits. */
  value: string | null | undefined;
  onChange: (date: string) => void;
  /** Adds a button that empties the field. */
  onClear?: () => void;
  minimumDate?: string;
  maximumDate?: string;
}

export function DateField({
  value,
  onChange,
  onClear,
  minimumDate,
  maximumDate,
  ...fieldProps
}: DateFieldProps) {
  const { t } = useTranslation();
  const { DatePicker } = usePlatform();
  const { scheme } = useTheme();
  const { locale, formatDate } = useFormatters();
  return (
    <Field {...fieldProps}>
      <View className="flex-row items-center">
        <View className="flex-1">
          <DatePicker
            value={value || null}
            minimumDate={minimumDate}
            maximumDate={maximumDate}
            locale={locale}
            colorScheme={scheme}
            accessibilityLabel={fieldProps.label}
            onChange={onChange}
          >
            <PickerBox
              text={value ? formatDate(value, 'medium') : ''}
              placeholder={t('common.form.chooseDate')}
              icon="calendar-blank-outline"
              hasError={!!fieldProps.error}
            />
          </DatePicker>
        </View>
        {onClear && !!value && (
          <IconButton
            icon="close"
            accessibilityLabel={t('common.form.clearField', { label: fieldProps.label })}
            onPress={onClear}
          />
        )}
      </View>
    </Field>
  );
}
