import { mdiCameraOutline, mdiChartDonut } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import type {
  BrandShelfShare,
  ShelfFiguresRead,
  SupplierShelfShare,
} from '../../../src/services/generatedApi';
import { BarCard, type Bar } from '../components/BarCard';
import { Change } from '../components/Change';
import { CountDetail, Stat, StatDetail } from '../components/Stat';
import { usePage } from '../PageContext';

/** A remainder below this displays as 0.0%. */
const SMALLEST_VISIBLE_SHARE = 0.0005;

export function calculateShareChange({ shareOfShelf, previousShareOfShelf }: ShelfFiguresRead) {
  return shareOfShelf === null || previousShareOfShelf === null
    ? null
    : shareOfShelf - previousShareOfShelf;
}

export function useShareName() {
  const { t } = useTranslation();
  return ({ name, isCompetitor }: BrandShelfShare) =>
    isCompetitor ? t('dashboards.competitorName', { name }) : name;
}

export function ShareStat({ totals }: { totals: ShelfFiguresRead }) {
  const { t } = useTranslation();
  const { formats } = usePage();
  const change = calculateShareChange(totals);
  return (
    <Stat
      icon={mdiChartDonut}
      tone="gold"
      label={t('dashboards.measures.shareOfShelf')}
      value={totals.shareOfShelf === null ? null : formats.formatShare(totals.shareOfShelf)}
    >
      {change === null ? (
        <StatDetail label={t('dashboards.details.noPrevious')} />
      ) : (
        <StatDetail value={<Change value={change} unit="points" />} />
      )}
      <CountDetail name="accounts" count={totals.photographedAccountCount} />
    </Stat>
  );
}

interface SupplierShareCardProps {
  report: { totals: ShelfFiguresRead; suppliers: SupplierShelfShare[] };
}

export function SupplierShareCard({ report: { totals, suppliers } }: SupplierShareCardProps) {
  const { t } = useTranslation();
  const { view, formats, palette, changeView } = usePage();
  const getName = useShareName();
  const bars: Bar[] = suppliers.map((supplier, index) => ({
    key: supplier.id,
    name: getName(supplier),
    value: supplier.share,
    text: formats.formatShare(supplier.share),
    color: palette.series[index],
    onClick: () => changeView({ ...view, supplierId: supplier.id, brand: undefined }),
  }));
  const remainder = suppliers.reduce((rest, supplier) => rest - supplier.share, 1);
  if (totals.totalFacings > 0 && remainder >= SMALLEST_VISIBLE_SHARE) {
    bars.push({
      key: 'remainder',
      name: t('dashboards.otherAndUnmatched'),
      value: remainder,
      text: formats.formatShare(remainder),
      color: palette.comparison,
    });
  }
  return (
    <BarCard
      title={t('dashboards.cards.marketShare')}
      span="narrow"
      bars={bars}
      emptyIcon={mdiCameraOutline}
      emptyText={t('dashboards.empty.photos')}
    />
  );
}
