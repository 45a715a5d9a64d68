import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  Notice,
  OptionSheet,
  RowGroup,
  SectionTitle,
  SelectField,
  useToast,
} from '../../../components';
import { assignField, listUnmappedGroups } from '../../../features/imports/importSettings';
import { useErrorMessage } from '../../../hooks';
import {
  useSelectImportSheetMutation,
  type FileProfile,
  type ImportField,
  type ImportJobRead,
  type ImportSettings,
} from '../../../services/generatedApi';
import { MappingRow } from './MappingRow';
import { useColumnName } from './useColumnName';

interface ColumnsStepProps {
  job: ImportJobRead;
  profile: FileProfile;
  settings: ImportSettings;
  onChange: (settings: ImportSettings) => void;
}

export function ColumnsStep({ job, profile, settings, onChange }: ColumnsStepProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const getErrorMessage = useErrorMessage();
  const getColumnName = useColumnName(profile);
  const [selectSheet] = useSelectImportSheetMutation();
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  const { columnFields } = settings;
  const getFieldName = (field: ImportField) => t(`imports.fields.${field}`);
  const unmappedNames = listUnmappedGroups(profile, settings).map(group =>
    group.map(getFieldName).join(t('imports.columns.or')),
  );

  async function changeSheet(sheetName: string) {
    const { error } = await selectSheet({ importId: job.id, sheetSelection: { sheetName } });
    if (error) showToast({ tone: 'danger', message: getErrorMessage(error) });
  }

  function renderFieldSheet(columnIndex: number) {
    const selectedField = columnFields[columnIndex];
    const selectField = (field: ImportField | null) =>
      onChange(assignField(settings, columnIndex, field));
    return (
      <OptionSheet
        isOpen
        onClose={() => setEditedIndex(null)}
        title={getColumnName(columnIndex)}
        options={profile.fields.map(field => ({
          value: field,
          label: getFieldName(field),
          description:
            field !== selectedField && columnFields.includes(field)
              ? t('imports.columns.usedBy', { column: getColumnName(columnFields.indexOf(field)) })
              : undefined,
        }))}
        selectedValues={selectedField ? [selectedField] : []}
        onSelect={selectField}
        emptyOption={{ label: t('imports.columns.skip'), onSelect: () => selectField(null) }}
      />
    );
  }

  return (
    <>
      {profile.sheetNames.length > 1 && (
        <SelectField
          label={t('imports.columns.sheet')}
          hint={t('imports.columns.sheetHint')}
          options={profile.sheetNames.map(name => ({ value: name, label: name }))}
          value={job.sheetName}
          onChange={changeSheet}
        />
      )}
      {unmappedNames.length > 0 ? (
        <Notice
          tone="warning"
          title={t('imports.columns.unmappedTitle')}
          message={unmappedNames.map(name => `• ${name}`).join('\n')}
        />
      ) : (
        <Notice
          icon={profile.isMappingRemembered ? 'history' : 'auto-fix'}
          message={t(
            profile.isMappingRemembered
              ? 'imports.columns.remembered'
              : 'imports.columns.suggested',
          )}
        />
      )}
      <SectionTitle
        title={t('imports.steps.columns')}
        caption={t('imports.columns.mappedCount', {
          mappedCount: columnFields.filter(Boolean).length,
          columnCount: columnFields.length,
        })}
      />
      <RowGroup>
        {profile.columns.map(({ sampleValues }, index) => {
          const field = columnFields[index];
          return (
            <MappingRow
              key={index}
              source={getColumnName(index)}
              detail={sampleValues.join(' · ') || t('imports.columns.empty')}
              target={field ? getFieldName(field) : t('imports.columns.skip')}
              isMapped={field !== null}
              onPress={() => setEditedIndex(index)}
            />
          );
        })}
      </RowGroup>
      {editedIndex !== null && renderFieldSheet(editedIndex)}
    </>
  );
}
