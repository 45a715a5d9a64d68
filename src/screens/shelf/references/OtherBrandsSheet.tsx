import { useTranslation } from 'react-i18next';

import { EmptyState, Sheet } from '../../../components';
import { ReferenceGrid } from './ReferenceGrid';

export function OtherBrandsSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  return (
    <Sheet
      isOpen
      title={t('shelf.references.otherBrands')}
      subtitle={t('shelf.references.otherBrandsHint')}
      onClose={onClose}
    >
      <ReferenceGrid
        emptyState={
          <EmptyState
            icon="bottle-wine-outline"
            title={t('shelf.references.otherBrandsEmptyTitle')}
            message={t('shelf.references.otherBrandsEmptyMessage')}
          />
        }
      />
    </Sheet>
  );
}
