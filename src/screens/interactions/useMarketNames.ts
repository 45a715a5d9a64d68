import { useTranslation } from 'react-i18next';

import { useRecordsById } from '../../hooks';

/** Returns a function that names the markets in `marketIds` that the user can see. */
export function useMarketNames(): (marketIds: string[]) => string {
  const { t } = useTranslation();
  const marketsById = useRecordsById('markets');
  return marketIds =>
    marketIds.length === 0
      ? t('common.allMarkets')
      : marketIds.flatMap(id => marketsById[id]?.name ?? []).join(', ');
}
