import { useTranslation } from 'react-i18next';

import type { Option } from '../../../components';
import { CHANNELS, TIERS } from '../../../features/accounts/types';
import { useRecordOptions } from '../../../hooks';
import type { Category, ChoiceField, ImportDefaults } from '../../../services/generatedApi';

const CATEGORIES: Category[] = ['spirits', 'wine', 'beer', 'rtd', 'non_alc'];

export function useChoiceOptions(defaults: ImportDefaults) {
  const { t } = useTranslation();
  return {
    market: useRecordOptions('markets', [defaults.marketId]),
    distributor: useRecordOptions('distributors', [defaults.distributorId]),
    owner: useRecordOptions('users'),
    channel: CHANNELS.map(value => ({ value, label: t(`common.channels.${value}`) })),
    tier: TIERS.map(value => ({ value, label: t('common.tier', { tier: value }) })),
    category: CATEGORIES.map(value => ({ value, label: t(`common.categories.${value}`) })),
  } satisfies Record<ChoiceField, Option[]>;
}
