/** A phone focuses a field with the cursor after its text. A browser puts it at index 0. */
export function moveCursorToEndOnFocus(): void {
  window.addEventListener('focusin', ({ target }) => {
    if (target instanceof HTMLTextAreaElement && target.selectionEnd === 0) {
      target.setSelectionRange(target.value.length, target.value.length);
    }
  });
}
