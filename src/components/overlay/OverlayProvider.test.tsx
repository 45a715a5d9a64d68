import {
  act,
  fireEvent,
  render,
  renderAsync,
  renderHook,
  screen,
} from '@testing-library/react-native';
import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, DeviceEventEmitter } from 'react-native';

import { createFakePlatform } from '../../../testing/fakePlatform';
import { I18nProvider } from '../../i18n';
import { PlatformProvider } from '../../platform';
import { MOTION_DURATION_MS, MotionProvider } from '../../theme';
import { TextField } from '../form/TextField';
import { Text } from '../Text';
import { useConfirm } from './ChoiceDialog';
import { OverlayProvider } from './OverlayProvider';
import { Sheet } from './Sheet';
import { useToast } from './Toast';

const CONFIRM_REQUEST = { title: 'Delete?', message: 'It is final.', confirmLabel: 'Delete' };

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const HIDDEN = { includeHiddenElements: true };
const platform = createFakePlatform();

function Providers({ children, isSuspended }: { children?: ReactNode; isSuspended?: boolean }) {
  return (
    <PlatformProvider value={platform}>
      <I18nProvider>
        <OverlayProvider isSuspended={isSuspended}>{children}</OverlayProvider>
      </I18nProvider>
    </PlatformProvider>
  );
}

function NameField() {
  const [name, setName] = useState('');
  return <TextField label="Name" value={name} onChangeText={setName} />;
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
    <Providers>
      <Text>Behind</Text>
      <NameSheet />
    </Providers>,
  );

  expect(screen.getByText('Rename')).toBeOnTheScreen();
  expect(screen.queryByText('Behind')).toBeNull();
});

test("a field in a sheet shows the opener's value after a keystroke", () => {
  render(<NameSheet />, { wrapper: Providers });

  fireEvent.changeText(screen.getByLabelText('Name'), 'rye');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('RYE');
});

test('a suspended provider hides its sheet', () => {
  render(
    <Providers isSuspended>
      <NameSheet />
    </Providers>,
  );

  expect(screen.queryByText('Rename')).toBeNull();
});

test('a sheet keeps its own state while the provider is suspended', () => {
  const sheet = (
    <Sheet isOpen title="Rename" onClose={jest.fn()}>
      <NameField />
    </Sheet>
  );
  render(<Providers>{sheet}</Providers>);
  fireEvent.changeText(screen.getByLabelText('Name'), 'Rye');

  screen.rerender(<Providers isSuspended>{sheet}</Providers>);
  screen.rerender(<Providers>{sheet}</Providers>);

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Rye');
});

test('a closed sheet stays mounted until its exit animation ends', async () => {
  jest.mocked(AccessibilityInfo.isReduceMotionEnabled).mockResolvedValueOnce(false);
  await renderAsync(
    <Providers>
      <NameSheet />
    </Providers>,
    { wrapper: MotionProvider },
  );

  await screen.rerenderAsync(<Providers />);
  expect(screen.getByText('Rename', HIDDEN)).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(MOTION_DURATION_MS));
  expect(screen.queryByText('Rename', HIDDEN)).toBeNull();
});

test('with reduced motion, a closed sheet unmounts at once', async () => {
  await renderAsync(
    <Providers>
      <NameSheet />
    </Providers>,
    { wrapper: MotionProvider },
  );

  await screen.rerenderAsync(<Providers />);

  expect(screen.queryByText('Rename', HIDDEN)).toBeNull();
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

test('a toast moves to the top while a sheet is open', () => {
  const wrapper = ({ children }: { children: ReactNode }) => (
    <Providers>
      {children}
      <NameSheet />
    </Providers>
  );
  const { result } = renderHook(useToast, { wrapper });

  act(() => result.current({ message: 'Not saved.' }));

  expect(screen.getByTestId('toast')).toHaveStyle({ top: 8 });
});
