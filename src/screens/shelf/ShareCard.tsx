import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card, Tag, Text } from '../../components';
import {
  needsCheck,
  sumFacings,
  type BrandShare,
  type ShelfSummary,
} from '../../features/shelf/shares';
import { useFormatters } from '../../i18n';
import type { BrandStyles } from './useBrandStyles';

function ChangeTag({ change }: { change: number }) {
  const { t } = useTranslation();
  if (change === 0) return <Tag label={t('shelf.result.noChange')} />;
  const points = t('shelf.result.points', { count: Math.abs(change) });
  const label = t(change > 0 ? 'shelf.result.pointsUp' : 'shelf.result.pointsDown', { points });
  return (
    <View accessible role="img" aria-label={label}>
      <Tag label={`${change > 0 ? '▲' : '▼'} ${points}`} tone={change > 0 ? 'success' : 'danger'} />
    </View>
  );
}

function CheckTag({ count, onPress }: { count: number; onPress?: () => void }) {
  const { t } = useTranslation();
  const label = t('shelf.result.toCheck', { count });
  if (!onPress) return <Tag tone="warning" label={label} />;
  // The padding makes a 44 dp target, and the margin keeps it out of the layout.
  return (
    <Pressable role="button" className="-m-3 p-3 active:opacity-60" onPress={onPress}>
      <Tag tone="warning" icon="eye-outline" label={label} />
    </Pressable>
  );
}

interface ShareCardProps {
  summary: ShelfSummary;
  /** The segments of the bar, in order. */
  brands: BrandShare[];
  brandStyles: BrandStyles;
  /** Percentage points gained since the previous visit; null without one. */
  change: number | null;
  /** Makes the count of uncertain facings a button. */
  onCheck?: () => void;
  testID?: string;
}

export function ShareCard({
  summary,
  brands,
  brandStyles,
  change,
  onCheck,
  testID,
}: ShareCardProps) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { ourShare, ourFacings, totalFacings } = summary;
  const checkCount = sumFacings(brands.flatMap(brand => brand.detections).filter(needsCheck));
  return (
    <Card testID={testID}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          <Text variant="label">{t('shelf.result.ourShare')}</Text>
          <View aria-live="polite" className="flex-row flex-wrap items-baseline gap-x-1.5">
            <Text variant="figure">
              {ourShare === null ? t('common.noData') : formatPercent(ourShare)}
            </Text>
            <Text variant="secondary">
              {t('shelf.result.ourFacings', { ourFacings, count: totalFacings })}
            </Text>
          </View>
        </View>
        <View className="items-end gap-1">
          {change !== null && <ChangeTag change={change} />}
          {checkCount > 0 && <CheckTag count={checkCount} onPress={onCheck} />}
        </View>
      </View>
      <View aria-hidden className="h-2.5 flex-row gap-0.5">
        {brands
          .filter(({ facings }) => facings > 0)
          .map(({ brand, facings }) => (
            <View
              key={brand}
              className="rounded-[3px]"
              style={{ flex: facings, backgroundColor: brandStyles.getColor(brand) }}
            />
          ))}
      </View>
    </Card>
  );
}
