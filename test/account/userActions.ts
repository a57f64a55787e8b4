import { fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(name: string) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function openTab(name: string) {
  await fireEvent.press(await screen.findByRole('tab', { name }));
}

export async function addIdeaInEditor(title: string) {
  await pressButton('New idea');
  await fillField('Title', title);
  await pressButton('Save');
  await screen.findByRole('button', { name: title });
}

/** Starts on the first sign-in screen. */
export async function requestCodeFor(email: string) {
  await fillField('E-mail address', email);
  await pressButton('E-mail me a code');
  await screen.findByText('Check your e-mail');
}
