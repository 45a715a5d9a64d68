import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { createErrorReply, type Handler } from '../../../dev/standIns/api/messages';
import { buildInsight, VISIT_OVERDUE_PARAMS } from '../../../testing/insights';
import { pressButton } from '../../../testing/pressButton';
import { buildAccount, buildUser, USER_ID } from '../../../testing/records';
import { renderScreen } from '../../../testing/renderScreen';
import type { InsightRead, InsightStatus } from '../../services/generatedApi';
import { InsightsScreen } from './InsightsScreen';
import { TopInsights } from './TopInsights';

const REORDER = 'Take a reorder of Solano Blanco 750 mL';
const account = buildAccount({ name: 'Ingersoll Market', ownerUserId: USER_ID });

function createSetup(insights: InsightRead[], overrides: Record<string, Handler> = {}) {
  const listOpen = () => insights.filter(insight => insight.status === 'new');
  const listInsights = jest.fn<ReturnType<Handler>, Parameters<Handler>>(({ params }) => ({
    body: {
      items: listOpen().filter(insight => !params.code || insight.code === params.code),
      nextCursor: null,
    },
  }));
  const handlers: Record<string, Handler> = {
    'GET /insights': listInsights,
    'GET /insights/counts': () => ({
      body: { items: listOpen().map(({ code }) => ({ code, count: 1 })) },
    }),
    'PATCH /insights/:id': ({ path, body }) => {
      const index = insights.findIndex(({ id }) => path.endsWith(id));
      insights[index] = { ...insights[index], status: body.status as InsightStatus };
      return { body: insights[index] };
    },
    ...overrides,
  };
  return { records: { accounts: [account] }, handlers, listInsights };
}

test('a chip narrows the list to its kind', async () => {
  const insights = [buildInsight(account.id), buildInsight(account.id, VISIT_OVERDUE_PARAMS)];
  await renderScreen(<InsightsScreen />, createSetup(insights));

  await userEvent.press(await screen.findByText('Visit overdue 1'));

  expect(await screen.findByText('Schedule a visit')).toBeOnTheScreen();
  expect(screen.queryByText(REORDER)).toBeNull();
});

test('an account owner starts with their own accounts', async () => {
  const setup = createSetup([buildInsight(account.id)]);
  await renderScreen(<InsightsScreen />, setup);

  await screen.findByText(REORDER);

  expect(setup.listInsights.mock.lastCall?.[0].params.ownerUserId).toBe(USER_ID);
});

test('a manager can narrow the list to one rep', async () => {
  const rep = buildUser({ name: 'Marco Ruiz' });
  const { handlers, listInsights } = createSetup([]);
  await renderScreen(<InsightsScreen />, {
    handlers,
    user: { role: 'executive' },
    records: { users: [rep] },
  });

  await pressButton('All reps');
  await userEvent.press(screen.getByRole('radio', { name: rep.name }));

  await waitFor(() => expect(listInsights.mock.lastCall?.[0].params.ownerUserId).toBe(rep.id));
});

test('undo brings a dismissed insight back', async () => {
  await renderScreen(<InsightsScreen />, createSetup([buildInsight(account.id)]));
  await userEvent.press(await screen.findByLabelText(`Dismiss: ${REORDER}`));
  await waitFor(() => expect(screen.queryByText(REORDER)).toBeNull());

  await userEvent.press(screen.getByText('Undo'));

  expect(await screen.findByText(REORDER)).toBeOnTheScreen();
});

test('a failed update says so and keeps the insight', async () => {
  const setup = createSetup([buildInsight(account.id)], {
    'PATCH /insights/:id': () => createErrorReply(500, 'internal_error'),
  });
  await renderScreen(<InsightsScreen />, setup);

  await userEvent.press(await screen.findByLabelText(`Done: ${REORDER}`));

  expect(await screen.findByText('That was not saved. Try again.')).toBeOnTheScreen();
  expect(screen.getByText(REORDER)).toBeOnTheScreen();
});

test('no insights shows the empty state', async () => {
  await renderScreen(<InsightsScreen />, createSetup([]));

  expect(await screen.findByText('Insights appear after your first visits')).toBeOnTheScreen();
});

test('going offline replaces the list', async () => {
  const { setOnline } = await renderScreen(
    <InsightsScreen />,
    createSetup([buildInsight(account.id)]),
  );
  await screen.findByText(REORDER);

  await act(async () => setOnline(false));

  expect(await screen.findByText('Available when online')).toBeOnTheScreen();
  expect(screen.queryByText(REORDER)).toBeNull();
});

test("a top insight's row opens its reason and controls", async () => {
  await renderScreen(<TopInsights />, createSetup([buildInsight(account.id)]));

  await userEvent.press(await screen.findByText('Ingersoll Market · 9 days late'));

  expect(screen.getByText(/^They order about every 14 days/)).toBeOnTheScreen();
  expect(screen.getByLabelText(`Done: ${REORDER}`)).toBeOnTheScreen();
});
