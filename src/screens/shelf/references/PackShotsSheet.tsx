import { useTranslation } from 'react-i18next';

import { Button, EmptyState, Sheet, Text, useToast } from '../../../components';
import { MAX_PHOTO_DIMENSION } from '../../../features/photos/photoFiles';
import { useAction, useApiClient, useAppDispatch, useIsOnline } from '../../../hooks';
import { usePlatform } from '../../../platform';
import { generatedApi, type ProductRead } from '../../../services/generatedApi';
import { postMultipart } from '../../../services/multipart';
import { ReferenceGrid } from './ReferenceGrid';

interface PackShotsSheetProps {
  product: ProductRead;
  onClose: () => void;
}

/** The pictures that a product is recognised by. Online only. */
export function PackShotsSheet({ product, onClose }: PackShotsSheetProps) {
  const productId = product.id;
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const apiClient = useApiClient();
  const isOnline = useIsOnline();
  const showToast = useToast();
  const { files, photoLibrary } = usePlatform();
  const { runAction, isRunning } = useAction();

  async function addPackShot() {
    const file = await photoLibrary.pickPhoto(MAX_PHOTO_DIMENSION);
    if (!file) return;
    await postMultipart(
      { url: '/product-references', fields: { productId }, file },
      apiClient,
      files,
    );
    dispatch(generatedApi.util.invalidateTags(['shelves']));
    showToast({ message: t('shelf.references.added') });
    await files.discardTemporaryFile(file);
  }

  return (
    <Sheet
      isOpen
      title={t('shelf.references.title')}
      subtitle={product.name}
      onClose={onClose}
      footer={
        <Button
          icon="image-plus"
          label={t('shelf.references.add')}
          isDisabled={!isOnline}
          isLoading={isRunning}
          className="flex-1"
          onPress={() => runAction(addPackShot)}
        />
      }
    >
      <Text variant="secondary">{t('shelf.references.hint')}</Text>
      <ReferenceGrid
        productId={productId}
        emptyState={
          <EmptyState
            isCompact
            icon="bottle-wine-outline"
            title={t('shelf.references.emptyTitle')}
            message={t('shelf.references.emptyMessage')}
          />
        }
      />
    </Sheet>
  );
}
