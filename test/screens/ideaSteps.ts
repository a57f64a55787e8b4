import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { buildIdea } from '@test/builders';

type Role = 'button' | 'checkbox' | 'radio' | 'tab';

export function buildActiveIdeas(count: number) {
  return Array.from({ length: count }, (_, index) => buildIdea({ title: `Idea ${index + 1}` }));
}

/** Presses the topmost control with `name`, since a sheet leaves the screen below it mounted. */
export async function press(name: string, role: Role = 'button') {
  const controls = await screen.findAllByRole(role, { name });
  await fireEvent.press(controls.at(-1)!);
}

export async function enterText(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}

export function enterQuery(query: string) {
  return enterText('Search ideas, events and thoughts', query);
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
  await press('Save');
  await waitForEditorToClose();
}

/** Runs the accessibility action that stands for a swipe on the row of `title`. */
export async function triggerRowAction(title: string, actionName: 'toggleCompleted' | 'delete') {
  const row = await screen.findByRole('button', { name: title });
  await fireEvent(row, 'accessibilityAction', { nativeEvent: { actionName } });
}
