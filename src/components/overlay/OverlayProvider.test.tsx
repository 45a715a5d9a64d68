import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { useState, type ReactNode } from 'react';
import { DeviceEventEmitter } from 'react-native';

import { I18nProvider } from '../../i18n';
import { TextField } from '../form/TextField';
import { Text } from '../Text';
import { useConfirm } from './ChoiceDialog';
import { OverlayProvider } from './OverlayProvider';
import { Sheet } from './Sheet';
import { useToast } from './Toast';

const CONFIRM_REQUEST = { title: 'Delete?', message: 'It is final.', confirmLabel: 'Delete' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

function Providers({ children }: { children: ReactNode }) {
  return (
    <I18nProvider>
      <OverlayProvider>{children}</OverlayProvider>
    </I18nProvider>
  );
}

function NameSheet() {
  const [name, setName] = useState('');
  return (
    <Sheet isOpen title="Rename" onClose={jest.fn()}>
      <TextField label="Name" value={name} onChangeText={text => setName(text.toUpperCase())} />
    </Sheet>
  );
}

test('an open sheet hides the screen from screen readers', () => {
  render(
    <OverlayProvider>
      <Text>Behind</Text>
      <NameSheet />
    </OverlayProvider>,
  );

  expect(screen.getByText('Rename')).toBeOnTheScreen();
  expect(screen.queryByText('Behind')).toBeNull();
});

test("a field in a sheet shows the opener's value after a keystroke", () => {
  render(<NameSheet />, { wrapper: Providers });

  fireEvent.changeText(screen.getByLabelText('Name'), 'rye');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('RYE');
});

test('a suspended provider renders no sheet', () => {
  render(
    <OverlayProvider isSuspended>
      <NameSheet />
    </OverlayProvider>,
  );

  expect(screen.queryByText('Rename', { includeHiddenElements: true })).toBeNull();
});

test.each([
  ['Delete', true],
  ['Cancel', false],
  ['Close', false],
])('pressing %s resolves a confirmation to %s', async (name, expected) => {
  const { result } = renderHook(useConfirm, { wrapper: Providers });
  let answer: Promise<boolean> | undefined;
  act(() => {
    answer = result.current(CONFIRM_REQUEST);
  });

  fireEvent.press(screen.getByRole('button', { name }));

  await expect(answer).resolves.toBe(expected);
});

test('Undo on a toast calls its handler', () => {
  const onUndo = jest.fn();
  const { result } = renderHook(useToast, { wrapper: Providers });
  act(() => result.current({ message: 'Archived.', onUndo }));

  fireEvent.press(screen.getByRole('button', { name: 'Undo' }));

  expect(onUndo).toHaveBeenCalledTimes(1);
});

test('a toast disappears after four seconds', () => {
  const { result } = renderHook(useToast, { wrapper: Providers });
  act(() => result.current({ message: 'Saved.' }));
  expect(screen.getByText('Saved.')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(4000));

  expect(screen.queryByText('Saved.')).toBeNull();
});

test('a toast moves above the keyboard', () => {
  const { result } = renderHook(useToast, { wrapper: Providers });
  act(() => result.current({ message: 'Not saved.' }));
  const { bottom } = screen.getByTestId('toast').props.style;

  act(() => DeviceEventEmitter.emit('keyboardDidShow', { endCoordinates: { height: 300 } }));

  expect(screen.getByTestId('toast')).toHaveStyle({ bottom: bottom + 300 });
});
