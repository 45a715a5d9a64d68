import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton, QueryState, Text, useConfirm } from '../../../components';
import { useReferencePagesInfiniteQuery } from '../../../features/shelf/referencesApi';
import { useAction } from '../../../hooks';
import {
  useDeleteProductReferenceMutation,
  type ProductReferenceRead,
} from '../../../services/generatedApi';
import { LoadMoreButton } from '../../interactions/LoadMoreButton';
import { Photo } from '../../photos';

function ReferenceTile({ reference, number }: { reference: ProductReferenceRead; number: number }) {
  const { id, productId, brand, source } = reference;
  const { t } = useTranslation();
  const confirm = useConfirm();
  const { runAction, isRunning } = useAction();
  const [deleteReference] = useDeleteProductReferenceMutation();
  const caption = productId
    ? t(`shelf.references.sources.${source}`)
    : brand || t('shelf.unknownBrand');

  async function confirmRemoval() {
    const isConfirmed = await confirm({
      title: t('shelf.references.removeTitle'),
      message: t('shelf.references.removeMessage'),
      confirmLabel: t('common.actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) await deleteReference({ referenceId: id }).unwrap();
  }

  return (
    <View className="w-[150px] overflow-hidden rounded-field border border-border">
      <Photo
        id={id}
        url={`/product-references/${id}/image`}
        variant="thumbnail"
        resizeMode="contain"
        accessibilityLabel={caption}
        className="h-[140px]"
      />
      <View className="flex-row items-center border-t border-border pl-3">
        <Text variant="secondary" numberOfLines={2} className="flex-1">
          {caption}
        </Text>
        <IconButton
          icon="trash-can-outline"
          tone="danger"
          accessibilityLabel={t('shelf.references.remove', { number })}
          isDisabled={isRunning}
          onPress={() => runAction(confirmRemoval)}
        />
      </View>
    </View>
  );
}

interface ReferenceGridProps {
  /** Omitted for the brands outside the catalog. */
  productId?: string;
  emptyState: ReactNode;
}

export function ReferenceGrid({ productId, emptyState }: ReferenceGridProps) {
  const query = useReferencePagesInfiniteQuery({ productId });
  return (
    <QueryState query={query} isCompact>
      {({ pages }) => {
        const references = pages.flatMap(page => page.items);
        if (references.length === 0) return emptyState;
        return (
          <>
            <View className="flex-row flex-wrap gap-3">
              {references.map((reference, index) => (
                <ReferenceTile key={reference.id} reference={reference} number={index + 1} />
              ))}
            </View>
            <LoadMoreButton query={query} />
          </>
        );
      }}
    </QueryState>
  );
}
