import type { TFunction } from 'i18next';
import type { Formatters } from '../../i18n';
import type { InsightRead } from '../../services/generatedApi';
import { formatCases } from '../sales/formatCases';

export interface InsightText {
  action: string;
  reason: string;
  /** The key figure, short enough for a row. */
  summary: string;
}

type InsightParams = InsightRead['params'];

/** A prediction is never certain, so it does not round up to 100%. */
const MAX_SHOWN_RISK = 0.99;

function formatParams(params: InsightParams, t: TFunction, formatters: Formatters) {
  const { formatDate, formatPercent } = formatters;
  const formatDays = (count: number) => t('insights.days', { count });

  switch (params.code) {
    case 'lapse_risk':
    case 'reorder_late':
    case 'lost_placement': {
      const cases = params.code === 'reorder_late' ? params.lastOrderCases : params.monthlyCases;
      return {
        ...(params.code === 'lapse_risk'
          ? { risk: formatPercent(Math.min(params.risk, MAX_SHOWN_RISK)) }
          : { product: params.productName }),
        cases: formatCases(cases, t, formatters),
        interval: formatDays(params.intervalDays),
        idle: formatDays(params.idleDays),
        delay: formatDays(params.idleDays - params.intervalDays),
        orderDate: formatDate(params.lastOrderDate, 'short'),
        throughDate: formatDate(params.salesThroughDate),
      };
    }
    case 'new_placement':
      return {
        product: params.productName,
        buyerCount: params.peerBuyerCount,
        peerCount: params.peerCount,
        cases: formatCases(params.monthlyCases, t, formatters),
      };
    case 'shelf_share_falling':
      return {
        brand: params.brand,
        facings: params.facings,
        previousFacings: params.previousFacings,
        share: formatPercent(params.share),
        previousShare: formatPercent(params.previousShare),
        date: formatDate(params.previousDate, 'short'),
      };
    case 'visit_overdue':
      return {
        tier: params.tier,
        idle: formatDays(params.idleDays),
        interval: formatDays(params.intervalDays),
      };
    case 'objective_ending':
      return { title: params.objectiveTitle, date: formatDate(params.endDate) };
  }
}

/** Words an insight in the app's language. */
export function formatInsight(
  params: InsightParams,
  t: TFunction,
  formatters: Formatters,
): InsightText {
  const replace = formatParams(params, t, formatters);
  return {
    action: t(`insights.${params.code}.action`, { replace }),
    reason: t(`insights.${params.code}.reason`, { replace }),
    summary: t(`insights.${params.code}.summary`, { replace }),
  };
}
