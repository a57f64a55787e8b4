import { fireEvent, screen, waitFor } from '@testing-library/react-native';

type Role = 'button' | 'checkbox' | 'link' | 'radio' | 'tab';

/** Presses the topmost control with `name`, since a sheet leaves the screen below it mounted. */
export async function pressControl(name: string | RegExp, role: Role) {
  const controls = await screen.findAllByRole(role, { name });
  await fireEvent.press(controls.at(-1)!);
}

export function pressButton(name: string | RegExp) {
  return pressControl(name, 'button');
}

export function findButton(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

export function openTab(name: string) {
  return pressControl(name, 'tab');
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function enterQuery(query: string) {
  return fillField('Search ideas, events and thoughts', query);
}

export function enterEntryText(text: string) {
  return fillField('Text', text);
}

export function waitForPathname(app: { getPathname(): string }, pathname: string) {
  return waitFor(() => expect(app.getPathname()).toBe(pathname));
}

export function waitForTextRemoval(text: string) {
  return waitFor(() => expect(screen.queryByText(text)).toBeNull());
}

export function waitForEditorToClose() {
  return waitFor(() => expect(screen.queryByRole('button', { name: 'Save' })).toBeNull());
}

/** Taps outside the sheet. */
export async function dismissSheet() {
  await fireEvent.press(screen.getByTestId('scrim', { includeHiddenElements: true }));
  await waitForEditorToClose();
}

export async function saveAndClose() {
  await pressButton('Save');
  await waitForEditorToClose();
}

/** Runs the accessibility action that stands for a swipe on the row of `title`. */
export async function triggerRowAction(title: string, actionName: 'toggleCompleted' | 'delete') {
  const row = await screen.findByRole('button', { name: title });
  await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
}

export async function addIdeaInEditor(title: string) {
  await pressButton('New idea');
  await fillField('Title', title);
  await pressButton('Save');
  await screen.findByRole('button', { name: title });
}

/** Opens the editor with the button named `buttonName`, and saves an entry with `text`. */
export async function addEntry(buttonName: string, text: string) {
  await pressButton(buttonName);
  await enterEntryText(text);
  await saveAndClose();
}

/** Starts on the first sign-in screen. */
export async function requestCodeFor(email: string) {
  await fillField('E-mail address', email);
  await pressButton('E-mail me a code');
  await screen.findByText('Check your e-mail');
}
