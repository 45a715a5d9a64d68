import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Button,
  OptionSheet,
  QueryState,
  RowGroup,
  SectionTitle,
  type Option,
} from '../../../components';
import { findValueMapping, mapValue } from '../../../features/imports/importSettings';
import {
  useListImportValuesQuery,
  type ChoiceField,
  type ColumnValue,
  type ImportJobRead,
  type ImportSettings,
} from '../../../services/generatedApi';
import { MappingRow } from './MappingRow';
import { useColumnName } from './useColumnName';

const COLLAPSED_ROW_COUNT = 6;

interface ValueMappingListProps {
  job: ImportJobRead;
  field: ChoiceField;
  columnIndex: number;
  options: Option[];
  settings: ImportSettings;
  onChange: (settings: ImportSettings) => void;
}

/** The distinct values of one column, each with the org's value that it is imported as. */
export function ValueMappingList(props: ValueMappingListProps) {
  const { job, field, columnIndex, options, settings, onChange } = props;
  const { t } = useTranslation();
  const getColumnName = useColumnName(job.profile);
  const query = useListImportValuesQuery({ importId: job.id, field, columnIndex });
  const [isExpanded, setIsExpanded] = useState(false);
  const [editedItem, setEditedItem] = useState<ColumnValue | null>(null);
  const fallbackLabel = t(field === 'owner' ? 'common.none' : 'imports.values.useDefault');

  function getOption({ value, suggestedTarget }: ColumnValue): Option | undefined {
    const mapping = findValueMapping(settings, field, value);
    return options.find(option => option.value === (mapping ? mapping.target : suggestedTarget));
  }

  function renderTargetSheet(item: ColumnValue) {
    const option = getOption(item);
    const selectTarget = (target: string | null) =>
      onChange(mapValue(settings, { field, value: item.value, target }));
    return (
      <OptionSheet
        isOpen
        onClose={() => setEditedItem(null)}
        title={item.value}
        options={options}
        selectedValues={option ? [option.value] : []}
        onSelect={selectTarget}
        emptyOption={{ label: fallbackLabel, onSelect: () => selectTarget(null) }}
      />
    );
  }

  return (
    <>
      <SectionTitle
        title={t(`imports.fields.${field}`)}
        caption={t('imports.values.fromColumn', { column: getColumnName(columnIndex) })}
      />
      <QueryState query={query} isCompact>
        {({ items }) => (
          <RowGroup>
            {items.slice(0, isExpanded ? undefined : COLLAPSED_ROW_COUNT).map(item => (
              <MappingRow
                key={item.value}
                source={item.value}
                detail={t('imports.counts.rows', { count: item.rowCount })}
                target={getOption(item)?.label ?? fallbackLabel}
                isMapped={getOption(item) !== undefined}
                onPress={() => setEditedItem(item)}
              />
            ))}
            {!isExpanded && items.length > COLLAPSED_ROW_COUNT && (
              <Button
                variant="text"
                label={t('imports.counts.showMore', { count: items.length - COLLAPSED_ROW_COUNT })}
                onPress={() => setIsExpanded(true)}
              />
            )}
          </RowGroup>
        )}
      </QueryState>
      {editedItem && renderTargetSheet(editedItem)}
    </>
  );
}
