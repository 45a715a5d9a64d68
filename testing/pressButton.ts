import { screen, userEvent } from '@testing-library/react-native';

/**
 * Waits for the button and presses it. Unlike `fireEventAsync`, it does not await the handler,
 * which may itself be waiting for the answer to a dialog.
 */
export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await screen.findByRole('button', { name }));
}
