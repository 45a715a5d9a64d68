import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';

import { Button, FormTextField, Sheet } from '../../../components';
import { addBrand, MAX_FACINGS } from '../../../features/shelf/corrections';
import type { FacingLabel } from '../../../features/shelf/types';
import { ProductPicker } from './ProductPicker';
import type { ShelfEditor } from './useShelfEditor';

const countSchema = z.object({
  facings: z
    .string()
    .trim()
    .refine(
      text => /^\d+$/.test(text) && Number(text) >= 1 && Number(text) <= MAX_FACINGS,
      'shelf.picker.countError',
    ),
});

/** Asks for a product, then for its number of facings. */
export function AddBrandSheet({ editor, onClose }: { editor: ShelfEditor; onClose: () => void }) {
  const { t } = useTranslation();
  const [label, setLabel] = useState<FacingLabel>();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(countSchema),
    defaultValues: { facings: '1' },
  });
  if (!label) return <ProductPicker onSelect={setLabel} onClose={onClose} />;

  const submitCount = handleSubmit(({ facings }) => {
    editor.addEdits(addBrand(label, Number(facings), editor.createId));
    onClose();
  });
  return (
    <Sheet
      isOpen
      title={label.brand || t('shelf.unknownBrand')}
      onClose={onClose}
      footer={<Button label={t('common.actions.add')} onPress={submitCount} className="flex-1" />}
    >
      <FormTextField
        control={control}
        name="facings"
        label={t('shelf.picker.count')}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        onSubmitEditing={() => submitCount()}
      />
    </Sheet>
  );
}
