import { useWatch, type Control, type FieldValues, type Path } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormMultiSelectField, FormSelectField } from '../../components';
import { useRecordOptions } from '../../hooks';

interface ScopeFieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: Path<Input>;
  hint?: string;
}

/** The markets that a record applies to. None means every market. */
export function MarketsField<Input extends FieldValues, Output>(
  props: ScopeFieldProps<Input, Output>,
) {
  const { t } = useTranslation();
  const options = useRecordOptions('markets', useWatch(props));
  return (
    <FormMultiSelectField
      {...props}
      label={t('objectives.form.markets')}
      placeholder={t('common.allMarkets')}
      options={options}
    />
  );
}

export function SupplierField<Input extends FieldValues, Output>(
  props: ScopeFieldProps<Input, Output>,
) {
  const { t } = useTranslation();
  const options = useRecordOptions('suppliers', [useWatch(props)]);
  return (
    <FormSelectField
      {...props}
      label={t('objectives.form.supplier')}
      placeholder={t('common.none')}
      options={options}
      isClearable
    />
  );
}
