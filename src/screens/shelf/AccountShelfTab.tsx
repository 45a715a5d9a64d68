import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  BarList,
  Button,
  Card,
  Column,
  Columns,
  EmptyState,
  LineChart,
  QueryState,
  SectionTitle,
  Text,
} from '../../components';
import { computeShareChange, listCountedPhotos } from '../../features/shelf/history';
import { summarizeShelf } from '../../features/shelf/shares';
import { SHELF_SECTIONS, type ShelfPhoto, type ShelfSection } from '../../features/shelf/types';
import { useFormatters } from '../../i18n';
import type { AccountProps } from '../accounts/detail/AccountProps';
import { PhotoRows } from './PhotoRows';
import { SectionChips } from './SectionChips';
import { ShareCard } from './ShareCard';
import { useBrandStyles } from './useBrandStyles';
import { useAccountPhotos, useCatalog } from './useShelfPhotos';

const TREND_PHOTO_COUNT = 8;
const PHOTO_PAGE_SIZE = 6;

/** `photos` are counted photos of one section, newest first. */
function SectionShares({ photos }: { photos: ShelfPhoto[] }) {
  const { t } = useTranslation();
  const { formatDate, formatPercent } = useFormatters();
  const catalog = useCatalog();
  const [latest] = photos;
  const summary = summarizeShelf(latest.detections, catalog);
  const brands = summary.brands.filter(({ facings }) => facings > 0);
  const brandStyles = useBrandStyles(brands.map(({ brand }) => brand));
  const trendPhotos = photos.slice(0, TREND_PHOTO_COUNT).reverse();

  return (
    <>
      <ShareCard
        testID="our-share"
        summary={summary}
        brands={brands}
        brandStyles={brandStyles}
        change={computeShareChange(latest, photos, catalog)}
      />
      <Columns>
        <Column>
          <Card
            className="grow"
            title={t('shelf.account.byBrand')}
            caption={formatDate(latest.takenAt)}
          >
            <BarList
              items={brands.map(({ brand, share, ownership }) => ({
                label:
                  ownership === 'competitor'
                    ? `${brand} · ${t('shelf.result.competitor')}`
                    : brandStyles.getName(brand),
                value: share,
                formattedValue: formatPercent(share),
                color: brandStyles.getColor(brand),
              }))}
            />
          </Card>
        </Column>
        <Column>
          <Card className="grow" title={t('shelf.account.trend')}>
            {trendPhotos.length > 1 ? (
              <LineChart
                accessibilityLabel={t('shelf.account.trend')}
                labels={trendPhotos.map(photo => formatDate(photo.takenAt, 'short'))}
                series={[
                  {
                    label: t('shelf.result.ourShare'),
                    values: trendPhotos.map(
                      photo => summarizeShelf(photo.detections, catalog).ourShare,
                    ),
                  },
                ]}
                formatValue={value => formatPercent(value)}
                height={170}
              />
            ) : (
              <Text variant="secondary">{t('shelf.account.trendHint')}</Text>
            )}
          </Card>
        </Column>
      </Columns>
    </>
  );
}

export function AccountShelfTab({ account }: AccountProps) {
  const { t } = useTranslation();
  const { photos, query } = useAccountPhotos(account.id);
  const [chosenSection, setChosenSection] = useState<ShelfSection>();
  const [visibleCount, setVisibleCount] = useState(PHOTO_PAGE_SIZE);

  if (photos.length === 0) {
    return (
      <QueryState query={query}>
        {() => (
          <EmptyState
            icon="camera-outline"
            title={t('shelf.account.emptyTitle')}
            message={t('shelf.account.emptyMessage')}
          />
        )}
      </QueryState>
    );
  }

  const sections = SHELF_SECTIONS.filter(value => photos.some(photo => photo.section === value));
  const section = sections.find(value => value === chosenSection) ?? photos[0].section;
  const sectionPhotos = photos.filter(photo => photo.section === section);
  const countedPhotos = listCountedPhotos(sectionPhotos);
  return (
    <>
      {sections.length > 1 && (
        <SectionChips sections={sections} value={section} onChange={setChosenSection} />
      )}
      {countedPhotos.length > 0 && <SectionShares photos={countedPhotos} />}
      <SectionTitle title={t('shelf.account.photos')} />
      <PhotoRows photos={sectionPhotos.slice(0, visibleCount)} />
      {sectionPhotos.length > visibleCount && (
        <Button
          variant="text"
          label={t('common.actions.loadMore')}
          onPress={() => setVisibleCount(visibleCount + PHOTO_PAGE_SIZE)}
        />
      )}
    </>
  );
}
