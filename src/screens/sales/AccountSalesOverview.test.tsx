import { screen } from '@testing-library/react-native';
import { buildAccount } from '../../../testing/records';
import { renderScreen } from '../../../testing/renderScreen';
import type { SalesSummary } from '../../services/generatedApi';
import { AccountSalesOverview } from './AccountSalesOverview';

const summary: SalesSummary = {
  salesThroughDate: '2025-06-20',
  recent: {
    dayCount: 90,
    cases: 186,
    lastYearCases: 150,
    amount: 40_000,
    lastYearAmount: 32_000,
    productCount: 14,
  },
  months: [{ month: '2025-06-01', cases: 40, lastYearCases: 30 }],
  products: [],
};

function renderOverview(accountSummary: SalesSummary | null) {
  return renderScreen(<AccountSalesOverview account={buildAccount()} shelfStat={null} />, {
    handlers: { 'GET /accounts/:id/sales': () => ({ body: { summary: accountSummary } }) },
  });
}

test('shows the change against last year and the date that sales run through', async () => {
  await renderOverview(summary);

  expect(await screen.findByText('▲ 24%')).toBeOnTheScreen();
  expect(screen.getByText('Sales through Jun 20, 2025')).toBeOnTheScreen();
});

test('shows no change when last year had no sales', async () => {
  await renderOverview({ ...summary, recent: { ...summary.recent, lastYearCases: 0 } });

  expect(await screen.findByText('186')).toBeOnTheScreen();
  expect(screen.queryByText(/%/)).toBeNull();
});

test('an account without sales says so', async () => {
  await renderOverview(null);

  expect(await screen.findByText('No sales yet')).toBeOnTheScreen();
});
