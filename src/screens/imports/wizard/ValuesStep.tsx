import { useTranslation } from 'react-i18next';

import { Card, SelectField, SwitchField, Text } from '../../../components';
import {
  createsAccounts,
  createsProducts,
  listChoiceColumns,
  listMissingDefaults,
} from '../../../features/imports/importSettings';
import { useRecordOptions } from '../../../hooks';
import { useFormatters } from '../../../i18n';
import type { ImportDefaults, ImportJobRead, ImportSettings } from '../../../services/generatedApi';
import { AddRecordButton } from '../../admin/components/AddRecordButton';
import { FormatFields } from './FormatQuestion';
import { useChoiceOptions } from './useChoiceOptions';
import { ValueMappingList } from './ValueMappingList';

const SIZES_ML = [50, 200, 330, 355, 375, 473, 500, 700, 750, 1000, 1500, 1750];
const CASE_SIZES = [1, 3, 4, 6, 12, 18, 24, 30, 48];

interface ValuesStepProps {
  job: ImportJobRead;
  settings: ImportSettings;
  onChange: (settings: ImportSettings) => void;
  /** Whether to mark the required defaults that are missing. */
  isValidated: boolean;
}

export function ValuesStep({ job, settings, onChange, isValidated }: ValuesStepProps) {
  const { t } = useTranslation();
  const { formatNumber } = useFormatters();
  const { kind } = job;
  const { defaults } = settings;
  const options = useChoiceOptions(defaults);
  const supplierOptions = useRecordOptions('suppliers', [defaults.supplierId]);
  const missingDefaults = listMissingDefaults(kind, settings);

  const changeDefaults = (changes: Partial<ImportDefaults>) =>
    onChange({ ...settings, defaults: { ...defaults, ...changes } });

  function renderReferenceField(field: 'market' | 'distributor', isOptional = false) {
    const name = `${field}Id` as const;
    const isMissing = missingDefaults.includes(name);
    return (
      <>
        <SelectField
          label={t(`imports.fields.${field}`)}
          options={options[field]}
          value={defaults[name]}
          onChange={id => changeDefaults({ [name]: id })}
          onClear={isOptional ? () => changeDefaults({ [name]: null }) : undefined}
          placeholder={isOptional ? t('common.none') : undefined}
          error={isValidated && isMissing ? t('common.validation.required') : undefined}
        />
        <AddRecordButton kind={`${field}s`} onAdded={id => changeDefaults({ [name]: id })} />
      </>
    );
  }

  return (
    <>
      {kind === 'sales' && (
        <Card title={t('imports.values.source')}>
          {renderReferenceField('distributor')}
          <SwitchField
            label={t('imports.values.createMissing')}
            hint={t('imports.values.createMissingHint')}
            value={settings.createsMissingRecords}
            onChange={createsMissingRecords => onChange({ ...settings, createsMissingRecords })}
          />
          <FormatFields settings={settings} onChange={onChange} />
        </Card>
      )}
      {createsAccounts(kind, settings) && (
        <Card title={t('imports.values.newAccounts')}>
          <Text variant="secondary">{t('imports.values.defaultsHint')}</Text>
          {renderReferenceField('market')}
          {options.market.length > 1 && (
            <SwitchField
              label={t('imports.values.nearestMarket')}
              hint={t('imports.values.nearestMarketHint')}
              value={defaults.usesNearestMarket ?? false}
              onChange={usesNearestMarket => changeDefaults({ usesNearestMarket })}
            />
          )}
          <SelectField
            label={t('imports.fields.channel')}
            options={options.channel}
            value={defaults.channel}
            onChange={channel => changeDefaults({ channel })}
          />
          <SelectField
            label={t('imports.fields.tier')}
            options={options.tier}
            value={defaults.tier}
            onChange={tier => changeDefaults({ tier })}
          />
          {kind === 'accounts' && renderReferenceField('distributor', true)}
        </Card>
      )}
      {createsProducts(kind, settings) && (
        <Card title={t('imports.values.newProducts')}>
          <Text variant="secondary">{t('imports.values.defaultsHint')}</Text>
          <SelectField
            label={t('imports.fields.supplier')}
            placeholder={t('imports.values.unknownSupplier')}
            options={supplierOptions}
            value={defaults.supplierId}
            onChange={supplierId => changeDefaults({ supplierId })}
            onClear={() => changeDefaults({ supplierId: null })}
          />
          <SelectField
            label={t('imports.fields.category')}
            options={options.category}
            value={defaults.category}
            onChange={category => changeDefaults({ category })}
          />
          <SelectField
            label={t('imports.fields.sizeMl')}
            options={SIZES_ML.map(size => ({
              value: String(size),
              label: t('imports.values.milliliters', { size: formatNumber(size) }),
            }))}
            value={String(defaults.sizeMl)}
            onChange={size => changeDefaults({ sizeMl: Number(size) })}
          />
          <SelectField
            label={t('imports.fields.unitsPerCase')}
            options={CASE_SIZES.map(count => ({ value: String(count), label: String(count) }))}
            value={String(defaults.unitsPerCase)}
            onChange={count => changeDefaults({ unitsPerCase: Number(count) })}
          />
          {kind === 'products' && <FormatFields settings={settings} onChange={onChange} />}
        </Card>
      )}
      {listChoiceColumns(kind, settings).map(column => (
        <ValueMappingList
          key={column.field}
          {...column}
          job={job}
          options={options[column.field]}
          settings={settings}
          onChange={onChange}
        />
      ))}
    </>
  );
}
