import { fireEvent, screen } from '@testing-library/react-native';

import { flushReplies } from './flush-replies';

/** Types each text into the field with that label, and leaves the field. */
export function fillFields(textsByLabel: Record<string, string>): void {
  for (const [label, text] of Object.entries(textsByLabel)) {
    const field = screen.getByLabelText(label);
    fireEvent(field, 'focus');
    fireEvent.changeText(field, text);
    fireEvent(field, 'blur');
  }
}

/** Presses the control once it is on screen, and waits for the replies to the requests that it sends. */
export async function pressControl(
  name: string | RegExp,
  role = 'button',
): Promise<void> {
  fireEvent.press(await screen.findByRole(role, { name }));
  await flushReplies();
}
