import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Chip,
  ChipRow,
  EmptyState,
  ListRow,
  RowGroup,
  SectionTitle,
  Tag,
  Text,
} from '../../components';
import { formatCases } from '../../features/sales/formatCases';
import {
  countProductFlags,
  hasProductFlag,
  PRODUCT_FLAGS,
  type ProductFlag,
} from '../../features/sales/salesMeasures';
import { useFormatters } from '../../i18n';
import type { ProductSales } from '../../services/generatedApi';
import { PRODUCT_FLAG_TONES } from './productFlagTones';

const PAGE_SIZE = 25;

function ProductRow({ product }: { product: ProductSales }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const lines = [
    t('sales.lastOrder', {
      date: formatters.formatDate(product.lastOrderDate),
      cases: formatCases(product.lastOrderCases, t, formatters),
    }),
    product.intervalDays !== null && t('sales.interval', { count: product.intervalDays }),
  ];
  const flags = PRODUCT_FLAGS.filter(flag => hasProductFlag(product, flag));

  return (
    <ListRow
      title={product.productName}
      subtitle={lines.filter(Boolean).join('\n')}
      trailing={<Text variant="secondaryStrong">{formatCases(product.cases, t, formatters)}</Text>}
    >
      {flags.length > 0 && (
        <View className="mt-1.5 flex-row flex-wrap gap-1.5">
          {flags.map(flag => (
            <Tag
              key={flag}
              label={t(`sales.productTags.${flag}`)}
              tone={PRODUCT_FLAG_TONES[flag]}
            />
          ))}
        </View>
      )}
    </ListRow>
  );
}

export function ProductSalesList({ products }: { products: readonly ProductSales[] }) {
  const { t } = useTranslation();
  const [selectedFlag, setSelectedFlag] = useState<ProductFlag | null>(null);
  const [rowCount, setRowCount] = useState(PAGE_SIZE);
  const flagCounts = countProductFlags(products);
  const matches = products.filter(
    product => !selectedFlag || hasProductFlag(product, selectedFlag),
  );

  return (
    <>
      <SectionTitle title={t('sales.productsTitle')} caption={t('sales.productsCaption')} />
      {(flagCounts.length > 0 || selectedFlag) && (
        <ChipRow>
          <Chip
            label={t('common.all')}
            count={products.length}
            isSelected={!selectedFlag}
            onPress={() => setSelectedFlag(null)}
          />
          {flagCounts.map(({ flag, count }) => (
            <Chip
              key={flag}
              label={t(`sales.productFilters.${flag}`)}
              count={count}
              isSelected={flag === selectedFlag}
              onPress={() => setSelectedFlag(flag)}
            />
          ))}
        </ChipRow>
      )}
      {products.length === 0 ? (
        <EmptyState isCompact icon="bottle-wine-outline" title={t('sales.noProducts')} />
      ) : (
        <RowGroup>
          {matches.slice(0, rowCount).map(product => (
            <ProductRow key={product.productId} product={product} />
          ))}
        </RowGroup>
      )}
      {matches.length > rowCount && (
        <Button
          variant="secondary"
          size="medium"
          label={t('common.actions.loadMore')}
          onPress={() => setRowCount(rowCount + PAGE_SIZE)}
        />
      )}
    </>
  );
}
