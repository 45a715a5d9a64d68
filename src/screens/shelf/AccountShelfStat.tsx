import { useTranslation } from 'react-i18next';

import { StatCard, type StatDetail } from '../../components';
import { computeShareChange, listCountedPhotos } from '../../features/shelf/history';
import { summarizeShelf } from '../../features/shelf/shares';
import { useFormatters } from '../../i18n';
import { useAppNavigation } from '../../navigation';
import type { AccountProps } from '../accounts/detail/AccountProps';
import { useAccountPhotos, useCatalog } from './useShelfPhotos';

export function AccountShelfStat({ account }: AccountProps) {
  const { t } = useTranslation();
  const { formatDate, formatPercent } = useFormatters();
  const navigation = useAppNavigation();
  const catalog = useCatalog();
  const { photos, query } = useAccountPhotos(account.id);
  const latest = listCountedPhotos(photos).at(0);
  const ourShare = latest ? summarizeShelf(latest.detections, catalog).ourShare : null;

  function getDetail(): StatDetail {
    if (!latest) {
      return { label: t(query.isLoading ? 'common.loading' : 'shelf.account.noPhoto') };
    }
    const change = computeShareChange(latest, photos, catalog);
    const label = formatDate(latest.takenAt);
    if (!change) return { label };
    const value = t('shelf.result.points', { count: Math.abs(change) });
    return { value, label: `· ${label}`, trend: change > 0 ? 'up' : 'down' };
  }

  return (
    <StatCard
      label={t('shelf.account.stat')}
      value={ourShare === null ? '–' : formatPercent(ourShare)}
      icon="chart-donut"
      tone="gold"
      details={[getDetail()]}
      onPress={latest && (() => navigation.navigate('ShelfResult', { photoId: latest.id }))}
    />
  );
}
