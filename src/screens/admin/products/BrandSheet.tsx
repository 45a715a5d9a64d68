import { useTranslation } from 'react-i18next';

import { FormTextField } from '../../../components';
import { brandSchema } from '../../../features/admin/adminSchemas';
import { useAssignBrandMutation } from '../../../services/generatedApi';
import { FormSheet } from '../components/FormSheet';
import { useAdminForm } from '../useAdminForm';

interface BrandSheetProps {
  productIds: string[];
  onClose(): void;
  onSaved(): void;
}

export function BrandSheet({ productIds, onClose, onSaved }: BrandSheetProps) {
  const { t } = useTranslation();
  const [assignBrand] = useAssignBrandMutation();
  const count = productIds.length;
  const { control, status } = useAdminForm({
    schema: brandSchema,
    defaultValues: { brand: '' },
    save: ({ brand }) => assignBrand({ brandAssignment: { productIds, brand } }),
    successMessage: t('admin.products.brandSaved', { count }),
    onSaved,
  });
  return (
    <FormSheet
      title={t('admin.products.editBrands')}
      subtitle={t('admin.productCount', { count })}
      status={status}
      onClose={onClose}
    >
      <FormTextField
        control={control}
        name="brand"
        label={t('admin.products.brand')}
        hint={t('admin.products.brandHint')}
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={() => status.submit()}
      />
    </FormSheet>
  );
}
