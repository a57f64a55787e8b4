import { fireEvent, screen, waitFor } from '@testing-library/react-native';

export async function pressButton(name: string | RegExp) {
  await fireEvent.press(await screen.findByRole('button', { name }));
}

export async function openTab(name: string) {
  await fireEvent.press(await screen.findByRole('tab', { name }));
}

export async function enterEntryText(text: string) {
  await fireEvent.changeText(await screen.findByLabelText('Text'), text);
}

export async function waitForEditorToClose() {
  await waitFor(() => expect(screen.queryByLabelText('Text')).not.toBeOnTheScreen());
}

export async function saveEntry() {
  await pressButton('Save');
  await waitForEditorToClose();
}

/** Opens the editor with the button named `buttonName`, and saves an entry with `text`. */
export async function addEntry(buttonName: string, text: string) {
  await pressButton(buttonName);
  await enterEntryText(text);
  await saveEntry();
}
