import { useTranslation } from 'react-i18next';

import { FormSwitchField } from '../../../components';
import { supplierSchema } from '../../../features/admin/adminSchemas';
import { pickChangedFields } from '../../../features/admin/listRows';
import {
  useCreateSupplierMutation,
  useUpdateSupplierMutation,
  type SupplierRead,
} from '../../../services/generatedApi';
import { FormSheet } from '../components/FormSheet';
import { NameField } from '../components/NameField';
import type { RecordSheetProps } from '../components/RecordSheetProps';
import { useAdminForm } from '../useAdminForm';

export function SupplierSheet({ record: supplier, onClose }: RecordSheetProps<SupplierRead>) {
  const { t } = useTranslation();
  const [createSupplier] = useCreateSupplierMutation();
  const [updateSupplier] = useUpdateSupplierMutation();
  const { control, status } = useAdminForm({
    schema: supplierSchema,
    defaultValues: { name: supplier?.name ?? '', isCompetitor: supplier?.isCompetitor ?? false },
    save: values =>
      supplier
        ? updateSupplier({
            supplierId: supplier.id,
            supplierUpdate: pickChangedFields(values, supplier),
          })
        : createSupplier({ supplierCreate: values }),
    successMessage: t('admin.suppliers.saved'),
    onSaved: onClose,
  });

  return (
    <FormSheet
      title={t(supplier ? 'admin.suppliers.edit' : 'admin.suppliers.add')}
      status={status}
      onClose={onClose}
    >
      <NameField control={control} returnKeyType="done" onSubmitEditing={() => status.submit()} />
      <FormSwitchField
        control={control}
        name="isCompetitor"
        label={t('admin.suppliers.competitor')}
        hint={t('admin.suppliers.competitorHint')}
      />
    </FormSheet>
  );
}
