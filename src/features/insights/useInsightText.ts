import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n';
import type { InsightRead } from '../../services/generatedApi';
import { formatInsight } from './insightText';

export function useInsightText() {
  const { t } = useTranslation();
  const formatters = useFormatters();
  return (insight: InsightRead) => formatInsight(insight.params, t, formatters);
}
