import { REORDER_LATE_PARAMS, VISIT_OVERDUE_PARAMS } from '../../../testing/insights';
import { createFormatters, i18n, LANGUAGES, type Language } from '../../i18n';
import type { InsightRead } from '../../services/generatedApi';
import { formatInsight } from './insightText';

type Params = InsightRead['params'];

const PARAMS_OF_EVERY_CODE: Params[] = [
  REORDER_LATE_PARAMS,
  VISIT_OVERDUE_PARAMS,
  { ...REORDER_LATE_PARAMS, code: 'lapse_risk', risk: 0.4, monthlyCases: 12 },
  { ...REORDER_LATE_PARAMS, code: 'lost_placement', monthlyCases: 2 },
  {
    ...REORDER_LATE_PARAMS,
    code: 'new_placement',
    peerCount: 10,
    peerBuyerCount: 8,
    monthlyCases: 3,
  },
  {
    code: 'shelf_share_falling',
    photoId: 'photo',
    brand: 'Norrland',
    facings: 4,
    previousFacings: 7,
    share: 0.2,
    previousShare: 0.35,
    previousDate: '2025-05-31',
  },
  { code: 'objective_ending', objectiveId: 'id', objectiveTitle: 'Display', endDate: '2025-06-27' },
];

function formatIn(language: Language, params: Params) {
  const t = i18n.getFixedT(language);
  return formatInsight(params, t, createFormatters(`${language}-US`, t));
}

describe.each(LANGUAGES)('in %s', language => {
  test.each(PARAMS_OF_EVERY_CODE)('$code fills every placeholder', params => {
    expect(Object.values(formatIn(language, params)).join(' ')).not.toMatch(/{{|insights\./);
  });
});

test('a late reorder cites the interval and the last order', () => {
  expect(formatIn('en', REORDER_LATE_PARAMS)).toEqual({
    action: 'Take a reorder of Solano Blanco 750 mL',
    reason:
      'They order about every 14 days. The last order was 6 cases on May 28, then nothing in the 23 days to Jun 20, 2025.',
    summary: '9 days late',
  });
});

test.each([
  [1.04, '1 case on'],
  [0.0417, '0.04 cases on'],
])('an order of %d cases reads "%s"', (lastOrderCases, expected) => {
  expect(formatIn('en', { ...REORDER_LATE_PARAMS, lastOrderCases }).reason).toContain(expected);
});

test('a risk does not read as certain', () => {
  const params: Params = {
    ...REORDER_LATE_PARAMS,
    code: 'lapse_risk',
    risk: 0.998,
    monthlyCases: 1,
  };
  expect(formatIn('en', params).reason).toContain('99%');
});
