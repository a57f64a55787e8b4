import type { FakeNetwork } from '@dev/account/fakeNetwork';

import type { Preview } from '../fixtures';

export function signIn(preview: Preview) {
  return preview.evaluate(async ({ stores }) => {
    await stores.sessionStore.getState().signInWithGoogle();
    await stores.syncStore.getState().syncNow();
  });
}

export function setOnline(preview: Preview, isOnline: boolean) {
  return preview.evaluate(
    ({ services }, value) => (services.network as FakeNetwork).setOnline(value),
    isOnline,
  );
}

export function addIdeas(preview: Preview, titles: string[]) {
  return preview.evaluate(
    ({ stores }, newTitles) =>
      stores.notebookStore.getState().notebook.transact((transaction) => {
        for (const title of newTitles) {
          transaction.createRecord('ideas', {
            title,
            note: '',
            categoryId: null,
            urgency: 'when_time',
            status: 'active',
            completedAt: null,
            importKey: null,
          });
        }
      }),
    titles,
  );
}
