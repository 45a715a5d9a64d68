import { useTranslation } from 'react-i18next';

import { ListRow, RowGroup, SelectField, Text } from '../../../components';
import type { ImportProblem, ImportSettings } from '../../../services/generatedApi';

const DATE_ORDERS = ['month_first', 'day_first'] as const;
const DECIMAL_MARKS = ['point', 'comma'] as const;

function useFormatOptions() {
  const { t } = useTranslation();
  const buildOption = <Value extends (typeof DATE_ORDERS | typeof DECIMAL_MARKS)[number]>(
    value: Value,
  ) => {
    const key: (typeof DATE_ORDERS | typeof DECIMAL_MARKS)[number] = value;
    return {
      value,
      label: t(`imports.formats.${key}.label`),
      description: t(`imports.formats.${key}.example`),
    };
  };
  return { dateOrder: DATE_ORDERS.map(buildOption), decimalMark: DECIMAL_MARKS.map(buildOption) };
}

interface FormatQuestionProps {
  problem: ImportProblem;
  onAnswer: (answer: Partial<ImportSettings>) => void;
}

/** Asks how to read a date or a number that the file leaves ambiguous. */
export function FormatQuestion({ problem, onAnswer }: FormatQuestionProps) {
  const { t } = useTranslation();
  const options = useFormatOptions();
  const question = problem.question ?? 'dateOrder';
  return (
    <>
      <Text role="heading" variant="title">
        {t('imports.formats.question', { example: problem.example })}
      </Text>
      <Text color="muted">
        {t(`imports.formats.${question}.reason`, { rowNumber: problem.rowNumber })}
      </Text>
      <RowGroup>
        {options[question].map(({ value, label, description }) => (
          <ListRow
            key={value}
            icon={question === 'dateOrder' ? 'calendar-outline' : 'decimal'}
            title={label}
            subtitle={description}
            onPress={() => onAnswer({ [question]: value })}
          />
        ))}
      </RowGroup>
    </>
  );
}

interface FormatFieldsProps {
  settings: ImportSettings;
  onChange: (settings: ImportSettings) => void;
}

/** Lets the user change the answers given to `FormatQuestion`. */
export function FormatFields({ settings, onChange }: FormatFieldsProps) {
  const { t } = useTranslation();
  const options = useFormatOptions();
  return (['dateOrder', 'decimalMark'] as const)
    .filter(name => settings[name] !== null)
    .map(name => (
      <SelectField<string>
        key={name}
        label={t(`imports.formats.${name}.label`)}
        options={options[name]}
        value={settings[name]}
        onChange={value => onChange({ ...settings, [name]: value })}
      />
    ));
}
