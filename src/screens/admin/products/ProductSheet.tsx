import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FormSelectField, FormTextField } from '../../../components';
import { productSchema } from '../../../features/admin/adminSchemas';
import { pickChangedFields } from '../../../features/admin/listRows';
import { listCategoryOptions } from '../../../features/catalog/categories';
import { useRecordOptions } from '../../../hooks';
import {
  useCreateProductMutation,
  useUpdateProductMutation,
  type ProductRead,
} from '../../../services/generatedApi';
import { AddRecordButton } from '../components/AddRecordButton';
import { FormSheet } from '../components/FormSheet';
import { NameField } from '../components/NameField';
import type { RecordSheetProps } from '../components/RecordSheetProps';
import { useAdminForm, USER_EDIT } from '../useAdminForm';

export function ProductSheet({ record: product, onClose }: RecordSheetProps<ProductRead>) {
  const { t } = useTranslation();
  const [createProduct] = useCreateProductMutation();
  const [updateProduct] = useUpdateProductMutation();
  const supplierOptions = useRecordOptions('suppliers', [product?.supplierId ?? null]);
  const { control, status, setFocus, setValue } = useAdminForm({
    schema: productSchema,
    defaultValues: {
      name: product?.name ?? '',
      brand: product?.brand ?? '',
      supplierId: product?.supplierId ?? '',
      category: product?.category ?? 'spirits',
      sizeMl: String(product?.sizeMl ?? 750),
      unitsPerCase: String(product?.unitsPerCase ?? 12),
      itemCode: product?.itemCode ?? '',
    },
    save: values =>
      product
        ? updateProduct({
            productId: product.id,
            productUpdate: pickChangedFields(values, product),
          })
        : createProduct({ productCreate: values }),
    successMessage: t('admin.products.saved'),
    onSaved: onClose,
  });

  return (
    <FormSheet
      title={t(product ? 'admin.products.edit' : 'admin.products.add')}
      status={status}
      onClose={onClose}
    >
      <NameField control={control} returnKeyType="next" onSubmitEditing={() => setFocus('brand')} />
      <FormTextField
        control={control}
        name="brand"
        label={t('admin.products.brand')}
        autoCapitalize="words"
      />
      <FormSelectField
        control={control}
        name="supplierId"
        label={t('admin.products.supplier')}
        options={supplierOptions}
      />
      <AddRecordButton kind="suppliers" onAdded={id => setValue('supplierId', id, USER_EDIT)} />
      <FormSelectField
        control={control}
        name="category"
        label={t('admin.products.category')}
        options={listCategoryOptions(t)}
      />
      <View className="flex-row gap-3">
        {(['sizeMl', 'unitsPerCase'] as const).map(name => (
          <FormTextField
            key={name}
            control={control}
            name={name}
            label={t(`admin.products.${name}`)}
            inputMode="numeric"
            className="flex-1"
          />
        ))}
      </View>
      <FormTextField
        control={control}
        name="itemCode"
        label={t('admin.products.itemCode')}
        hint={t('admin.products.itemCodeHint')}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => status.submit()}
      />
    </FormSheet>
  );
}
