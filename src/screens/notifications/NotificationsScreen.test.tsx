import { act, screen, userEvent } from '@testing-library/react-native';
import moment from 'moment';

import { buildAccount, buildNotification } from '../../../testing/records';
import { renderApp } from '../../../testing/renderApp';
import { renderScreen } from '../../../testing/renderScreen';
import { NotificationsScreen } from './NotificationsScreen';

const unreadObjective = buildNotification({ type: 'objective', title: 'Build a display' });
const readObjective = buildNotification({ type: 'objective', title: 'Place a menu', read: true });
const oldVisit = buildNotification({
  type: 'visit',
  title: 'Visit still open',
  createdAt: moment().subtract(10, 'days').toISOString(),
});
const records = { notifications: [unreadObjective, readObjective, oldVisit] };

test('the objective and unread filters leave only unread objectives', async () => {
  await renderScreen(<NotificationsScreen />, { records });

  await userEvent.press(screen.getByText('Objective 1'));
  await userEvent.press(screen.getByText('Unread only'));

  expect(screen.getAllByTestId('notification')).toHaveLength(1);
  expect(screen.getByText('Build a display')).toBeOnTheScreen();
});

test('the date filter hides older notifications', async () => {
  await renderScreen(<NotificationsScreen />, { records });

  await userEvent.press(screen.getByText('Any date'));
  await userEvent.press(screen.getByText('Last 7 days'));

  expect(screen.queryByText('Visit still open')).toBeNull();
  expect(screen.getByText('Build a display')).toBeOnTheScreen();
});

test('marking all as read queues one write with the unread ids', async () => {
  const { getQueuedRequests } = await renderScreen(<NotificationsScreen />, { records });

  await userEvent.press(screen.getByLabelText('Mark all as read'));

  expect(getQueuedRequests()).toEqual([
    {
      endpoint: 'markNotificationsRead',
      args: { notificationSelection: { ids: [unreadObjective.id, oldVisit.id] } },
    },
  ]);
  expect(screen.queryByText(/• New/)).toBeNull();
});

test('a realtime event adds the new notification', async () => {
  const { api } = await renderScreen(<NotificationsScreen />);
  expect(screen.getByText('You are all caught up')).toBeOnTheScreen();

  api.feed.putRecords({ notifications: [unreadObjective] });
  await act(async () => api.publishEvent({ type: 'notification.created' }));

  expect(await screen.findByText('Build a display')).toBeOnTheScreen();
});

test("a notification's text comes from its type, code and parameters", async () => {
  const notification = buildNotification({
    type: 'objective',
    code: 'objective_ending',
    params: { title: 'Floor display', endDate: '2020-05-01' },
  });

  await renderScreen(<NotificationsScreen />, { records: { notifications: [notification] } });

  expect(screen.getByText('Floor display ends on May 1, 2020.')).toBeOnTheScreen();
});

test('a notification opens its account', async () => {
  const account = buildAccount();
  const notification = buildNotification({ subjectType: 'account', subjectId: account.id });
  await renderApp({
    path: 'notifications',
    records: { accounts: [account], notifications: [notification] },
  });

  await userEvent.press(await screen.findByText(notification.title));

  expect(await screen.findByText(account.name)).toBeOnTheScreen();
});
