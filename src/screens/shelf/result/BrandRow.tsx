import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ListRow, Stepper, Tag, Text } from '../../../components';
import { MAX_FACINGS } from '../../../features/shelf/corrections';
import type { BrandShare } from '../../../features/shelf/shares';
import { UNKNOWN_BRAND } from '../../../features/shelf/types';
import { useFormatters } from '../../../i18n';
import type { BrandStyles } from '../useBrandStyles';

interface BrandRowProps {
  brandShare: BrandShare;
  brandStyles: BrandStyles;
  /** Omitted when the user may only read. */
  onChangeFacings?: (facings: number) => void;
  onPress?: () => void;
}

function ReviewTags({ brandShare }: Pick<BrandRowProps, 'brandShare'>) {
  const { t } = useTranslation();
  const { needsCheck, isCorrected, isConfirmed } = brandShare;
  return (
    <>
      {needsCheck && <Tag tone="warning" label={t('shelf.result.check')} />}
      {isCorrected && <Tag tone="primary" label={t('shelf.result.corrected')} />}
      {isConfirmed && !isCorrected && <Tag tone="success" label={t('shelf.result.confirmed')} />}
    </>
  );
}

export function BrandRow({ brandShare, brandStyles, onChangeFacings, onPress }: BrandRowProps) {
  const { t } = useTranslation();
  const { formatPercent } = useFormatters();
  const { brand, facings, share, ownership } = brandShare;
  const name = brandStyles.getName(brand);
  const details = [formatPercent(share)];
  if (ownership === 'competitor') details.push(t('shelf.result.competitor'));
  if (ownership === 'unmatched' && brand !== UNKNOWN_BRAND)
    details.push(t('shelf.result.notInCatalog'));

  return (
    <ListRow
      testID={`brand-${name}`}
      title={name}
      leading={
        <View
          className="h-8 w-2.5 rounded"
          style={{ backgroundColor: brandStyles.getColor(brand) }}
        />
      }
      trailing={
        onChangeFacings ? null : (
          <Text variant="bodyStrong">{t('shelf.facings', { count: facings })}</Text>
        )
      }
      actions={
        onChangeFacings && (
          <Stepper
            label={t('shelf.result.brandFacings', { brand: name })}
            value={facings}
            max={MAX_FACINGS}
            onChange={onChangeFacings}
          />
        )
      }
      onPress={onPress}
    >
      <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
        <Text variant="secondary" className="shrink">
          {details.join(' · ')}
        </Text>
        <ReviewTags brandShare={brandShare} />
      </View>
    </ListRow>
  );
}
