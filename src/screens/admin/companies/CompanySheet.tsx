import { useTranslation } from 'react-i18next';
import type { z } from 'zod';

import { FormSwitchField, FormTextField } from '../../../components';
import { companySchema } from '../../../features/admin/adminSchemas';
import { FormSheet } from '../components/FormSheet';
import type { PendingRequest } from '../useAdminAction';
import { useAdminForm } from '../useAdminForm';

export type CompanyValues = z.infer<typeof companySchema>;

interface CompanySheetProps {
  kind: 'suppliers' | 'distributors';
  company?: Partial<CompanyValues>;
  save(values: CompanyValues): PendingRequest;
  onClose(): void;
}

export function CompanySheet({ kind, company, save, onClose }: CompanySheetProps) {
  const { t } = useTranslation();
  const { control, status } = useAdminForm({
    schema: companySchema,
    defaultValues: { name: company?.name ?? '', isCompetitor: company?.isCompetitor ?? false },
    save,
    successMessage: t(`admin.${kind}.saved`),
    onSaved: onClose,
  });
  return (
    <FormSheet
      title={t(`admin.${kind}.${company ? 'edit' : 'add'}`)}
      status={status}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="name"
        label={t('admin.name')}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => status.submit()}
      />
      {kind === 'suppliers' && (
        <FormSwitchField
          control={control}
          name="isCompetitor"
          label={t('admin.suppliers.competitor')}
          hint={t('admin.suppliers.competitorHint')}
        />
      )}
    </FormSheet>
  );
}
