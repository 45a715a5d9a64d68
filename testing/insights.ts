import { v4 as createUuid } from 'uuid';
import type { InsightRead } from '../src/services/generatedApi';

export const REORDER_LATE_PARAMS = {
  code: 'reorder_late',
  productId: createUuid(),
  productName: 'Solano Blanco 750 mL',
  intervalDays: 14,
  idleDays: 23,
  lastOrderDate: '2025-05-28',
  lastOrderCases: 6,
  salesThroughDate: '2025-06-20',
} as const;

export const VISIT_OVERDUE_PARAMS = {
  code: 'visit_overdue',
  tier: 'B',
  intervalDays: 30,
  idleDays: 45,
  lastVisitDate: '2025-05-06',
} as const;

export function buildInsight(
  accountId: string,
  params: InsightRead['params'] = REORDER_LATE_PARAMS,
): InsightRead {
  return {
    id: createUuid(),
    accountId,
    userId: null,
    code: params.code,
    params,
    action: 'English action',
    reason: 'English reason',
    score: 0.5,
    status: 'new',
    createdAt: '2025-06-21T06:00:00Z',
    resolvedAt: null,
  };
}
