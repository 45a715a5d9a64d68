import { useTranslation } from 'react-i18next';

import { distributorSchema } from '../../../features/admin/adminSchemas';
import { pickChangedFields } from '../../../features/admin/listRows';
import {
  useCreateDistributorMutation,
  useUpdateDistributorMutation,
  type DistributorRead,
} from '../../../services/generatedApi';
import { FormSheet } from '../components/FormSheet';
import { NameField } from '../components/NameField';
import type { RecordSheetProps } from '../components/RecordSheetProps';
import { useAdminForm } from '../useAdminForm';

export function DistributorSheet({
  record: distributor,
  onClose,
}: RecordSheetProps<DistributorRead>) {
  const { t } = useTranslation();
  const [createDistributor] = useCreateDistributorMutation();
  const [updateDistributor] = useUpdateDistributorMutation();
  const { control, status } = useAdminForm({
    schema: distributorSchema,
    defaultValues: { name: distributor?.name ?? '' },
    save: values =>
      distributor
        ? updateDistributor({
            distributorId: distributor.id,
            companyUpdate: pickChangedFields(values, distributor),
          })
        : createDistributor({ companyCreate: values }),
    successMessage: t('admin.distributors.saved'),
    onSaved: onClose,
  });

  return (
    <FormSheet
      title={t(distributor ? 'admin.distributors.edit' : 'admin.distributors.add')}
      status={status}
      onClose={onClose}
    >
      <NameField control={control} returnKeyType="done" onSubmitEditing={() => status.submit()} />
    </FormSheet>
  );
}
