import { fireEventAsync, screen } from '@testing-library/react-native';

/** Waits for the button named `name` and presses it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  await fireEventAsync.press(await screen.findByRole('button', { name }));
}

/** Waits for the input labelled `label` and replaces its text. */
export async function typeText(label: string, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
