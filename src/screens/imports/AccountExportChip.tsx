import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Chip, SegmentedControl, SelectField } from '../../components';
import type { AccountFilters } from '../../features/accounts/accountFilters';
import {
  buildExportParams,
  EXPORT_KINDS,
  EXPORT_PERIODS,
  type ExportKind,
  type ExportPeriod,
} from '../../features/imports/exportParams';
import { ExportSheet } from './ExportSheet';

interface AccountExportChipProps {
  search: string;
  filters: AccountFilters;
  /** How many accounts match `search` and `filters`. */
  accountCount: number;
}

export function AccountExportChip({ search, filters, accountCount }: AccountExportChipProps) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const [kind, setKind] = useState<ExportKind>('accounts');
  const [period, setPeriod] = useState<ExportPeriod>('90');

  return (
    <>
      <Chip icon="download" label={t('common.actions.export')} onPress={() => setIsOpen(true)} />
      <ExportSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={t('common.actions.export')}
        subtitle={t('imports.export.scope', { count: accountCount })}
        url={`/exports/${kind}`}
        params={buildExportParams(kind, period, search, filters)}
        fileStem={t(`imports.export.kinds.${kind}`).toLowerCase()}
      >
        <SegmentedControl
          accessibilityLabel={t('imports.export.content')}
          options={EXPORT_KINDS.map(value => ({
            value,
            label: t(`imports.export.kinds.${value}`),
          }))}
          value={kind}
          onChange={setKind}
        />
        {kind !== 'accounts' && (
          <SelectField
            label={t('imports.export.period')}
            options={EXPORT_PERIODS.map(value => ({
              value,
              label: t(`imports.export.periods.${value}`),
            }))}
            value={period}
            onChange={setPeriod}
          />
        )}
      </ExportSheet>
    </>
  );
}
