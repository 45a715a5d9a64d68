import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Chip, SelectChip, SelectField, Sheet } from '../../../components';
import { CASE_UNITS, resolveCaseUnit } from '../../../features/dashboards/view';
import { parseView } from '../../../features/dashboards/viewSchema';
import { DateRangeChip } from './DateRangeChip';
import { useFilterFields, type FilterName } from './useFilterFields';
import type { ViewControlProps } from './ViewControlProps';

const SHEET_FILTER_NAMES = ['repId', 'channel', 'tier', 'category', 'brand', 'section'] as const;

/** The main filters, a chip that opens the others, and a removable chip for each of those set. */
export function FilterChips({ view, onChange }: ViewControlProps) {
  const { t } = useTranslation();
  const fields = useFilterFields(view);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const setFilter = (name: FilterName, value: string | null) =>
    onChange(parseView({ ...view, [name]: value }));
  const renderSelectChip = (name: FilterName) => (
    <SelectChip {...fields[name]} value={view[name]} onChange={value => setFilter(name, value)} />
  );
  const activeNames = SHEET_FILTER_NAMES.filter(name => view[name]);

  return (
    <>
      {activeNames.map(name => {
        const option = fields[name].options.find(({ value }) => value === view[name]);
        const label = option?.label ?? fields[name].label;
        return (
          <Chip
            key={name}
            label={label}
            accessibilityLabel={t('dashboards.filters.remove', { name: label })}
            trailingIcon="close"
            isSelected
            onPress={() => setFilter(name, null)}
          />
        );
      })}
      {renderSelectChip('marketId')}
      <DateRangeChip view={view} onChange={onChange} />
      {renderSelectChip('supplierId')}
      {renderSelectChip('distributorId')}
      <Chip
        label={t('dashboards.filters.title')}
        icon="tune-variant"
        onPress={() => setIsSheetOpen(true)}
      />
      <Sheet
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('dashboards.filters.title')}
        footer={
          <>
            <Button
              label={t('dashboards.filters.clear')}
              variant="secondary"
              onPress={() => onChange({ report: view.report })}
            />
            <Button
              label={t('common.actions.done')}
              onPress={() => setIsSheetOpen(false)}
              className="flex-1"
            />
          </>
        }
      >
        {SHEET_FILTER_NAMES.map(name => (
          <SelectField
            key={name}
            label={fields[name].label}
            placeholder={fields[name].emptyLabel}
            options={fields[name].options}
            value={view[name]}
            onChange={value => setFilter(name, value)}
            onClear={() => setFilter(name, null)}
          />
        ))}
        {view.category === 'beer' && (
          <SelectField
            label={t('dashboards.filters.caseUnit')}
            options={CASE_UNITS.map(value => ({
              value,
              label: t(`dashboards.caseUnits.${value}`),
            }))}
            value={resolveCaseUnit(view)}
            onChange={caseUnit => onChange({ ...view, caseUnit })}
          />
        )}
      </Sheet>
    </>
  );
}
