import { fireEventAsync, screen } from '@testing-library/react-native';

/** Waits for the button named `name` and presses it. Fails if VoiceOver could not reach it. */
export async function pressButton(name: string | RegExp): Promise<void> {
  const button = await screen.findByRole('button', { name });
  if (hasAccessibleAncestor(button)) {
    throw new Error(`The button ${String(name)} is nested in an accessible element`);
  }
  await fireEventAsync.press(button);
}

function hasAccessibleAncestor({ parent }: typeof screen.root): boolean {
  if (parent === null) {
    return false;
  }
  const isHostElement = typeof parent.type === 'string';
  return (isHostElement && parent.props.accessible === true) || hasAccessibleAncestor(parent);
}

/** Waits for the input labelled `label` and replaces its text. */
export async function typeText(label: string, text: string): Promise<void> {
  await fireEventAsync.changeText(await screen.findByLabelText(label), text);
}
