import { useTranslation } from 'react-i18next';

import type { Option } from '../../../components';
import { CHANNELS, TIERS } from '../../../features/accounts/types';
import { listCategoryOptions } from '../../../features/catalog/categories';
import { useRecordOptions } from '../../../hooks';
import type { ChoiceField, ImportDefaults } from '../../../services/generatedApi';

export function useChoiceOptions(defaults: ImportDefaults) {
  const { t } = useTranslation();
  return {
    market: useRecordOptions('markets', [defaults.marketId]),
    distributor: useRecordOptions('distributors', [defaults.distributorId]),
    owner: useRecordOptions('users'),
    channel: CHANNELS.map(value => ({ value, label: t(`common.channels.${value}`) })),
    tier: TIERS.map(value => ({ value, label: t('common.tier', { tier: value }) })),
    category: listCategoryOptions(t),
  } satisfies Record<ChoiceField, Option[]>;
}
