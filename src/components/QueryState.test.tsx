import { fireEvent, render, screen } from '@testing-library/react-native';

import { I18nProvider } from '../i18n';
import { QueryState } from './QueryState';
import { Text } from './Text';

const NETWORK_ERROR = { status: null, code: 'network_error', message: 'Network Error' };
const SERVER_ERROR = { status: 500, code: 'internal_error', message: 'Internal error' };

function renderQuery(query: { data?: string; currentData?: string; error?: object }) {
  const refetch = jest.fn();
  render(<QueryState query={{ ...query, refetch }}>{data => <Text>{data}</Text>}</QueryState>, {
    wrapper: I18nProvider,
  });
  return refetch;
}

test('an unreachable API shows the offline state', () => {
  renderQuery({ error: NETWORK_ERROR });

  expect(screen.getByText('Available when online')).toBeOnTheScreen();
});

test('a server error offers a retry', () => {
  const refetch = renderQuery({ error: SERVER_ERROR });

  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});

test('cached data stays when a refetch fails', () => {
  renderQuery({ data: 'Cached', currentData: 'Cached', error: NETWORK_ERROR });

  expect(screen.getByText('Cached')).toBeOnTheScreen();
});

test('data of earlier arguments does not stand in for a failed request', () => {
  renderQuery({ data: 'Earlier', error: SERVER_ERROR });

  expect(screen.queryByText('Earlier')).toBeNull();
});
