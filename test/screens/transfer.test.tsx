import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { pressButton } from '@test/userActions';
import { strToU8 } from 'fflate';

import { buildIdea } from '../builders';
import { PERMANENT_PREMIUM } from '../fakes/fakeEntitlements';
import { renderApp } from '../renderApp';
import { buildTextList } from '../transfer/importFiles';

const records = { ideas: [buildIdea()] };

async function renderImportOf(fileName: string, bytes: Uint8Array) {
  const app = await renderApp({ initialUrl: '/more' });
  app.services.pickers.enqueue([{ fileName, bytes, mime: null }]);
  await pressButton('Import');
  await pressButton('Choose a file');
  return app;
}

describe('Export', () => {
  it('is locked under More and opens the Paywall for a free user', async () => {
    const app = await renderApp({ records, initialUrl: '/more' });
    const row = await screen.findByRole('button', { name: 'Export' });
    expect(row).toHaveProp('accessibilityHint', 'Needs Premium');

    await userEvent.press(row);

    expect(app.getPathname()).toBe('/paywall');
    expect(app.getSearchParams()).toEqual({ reason: 'export' });
  });

  it('opens the Paywall instead of exporting when a free user follows a link', async () => {
    const app = await renderApp({ records, initialUrl: '/export' });

    await pressButton('Export everything');

    expect(app.getPathname()).toBe('/paywall');
    expect(app.services.shareOut.sharedFiles).toEqual([]);
  });

  it('shares a single file', async () => {
    const app = await renderApp({ records, isPremium: true, initialUrl: '/export' });

    await pressButton('Ideas');

    await waitFor(() =>
      expect(app.services.shareOut.sharedFiles).toMatchObject([
        { fileName: 'ideas.csv', mime: 'text/csv' },
      ]),
    );
  });

  it('repeats a failed export', async () => {
    const app = await renderApp({ records, isPremium: true, initialUrl: '/export' });
    app.services.files.writeError = new Error('Simulated full disk');
    await pressButton('Full backup');
    await screen.findByText(/Couldn’t export/);
    app.services.files.writeError = null;

    await pressButton('Try again');

    await waitFor(() =>
      expect(app.services.shareOut.sharedFiles[0]?.fileName).toMatch(/backup.*\.zip$/),
    );
  });
});

describe('Import', () => {
  it('keeps the ideas above the free limit as thoughts by default', async () => {
    const app = await renderImportOf('list.txt', buildTextList(7));

    await pressButton(/^Import 5\sideas and 2\sthoughts$/);

    expect(await screen.findByText('2 ideas were kept as thoughts.')).toBeOnTheScreen();
    expect(app.getNotebook().getUsage()).toMatchObject({ activeIdeaCount: 5, thoughtCount: 2 });
  });

  it('leaves out the ideas of a backup that exceed the free limit by default', async () => {
    await renderImportOf('ideas.csv', strToU8('id,title\n1,a\n2,b\n3,c\n4,d\n5,e\n6,f'));

    expect(await screen.findByRole('radio', { name: 'Leave the rest out' })).toBeChecked();
  });

  it('names what the user chose to leave out', async () => {
    await renderImportOf('list.txt', buildTextList(7));

    await userEvent.press(await screen.findByRole('radio', { name: 'Leave the rest out' }));
    await pressButton(/^Import 5\sideas$/);

    expect(await screen.findByText(/Left out on the free plan: 2\sideas/)).toBeOnTheScreen();
  });

  it('offers everything after the user subscribes from the preview', async () => {
    const app = await renderImportOf('list.txt', buildTextList(7));
    await pressButton('Go Premium for everything');
    expect(app.getPathname()).toBe('/paywall');

    app.services.entitlements.entitlement = PERMANENT_PREMIUM;
    await act(() => app.stores.notebookStore.getState().refreshEntitlement());

    expect(
      await screen.findByText(/^Import 7\sideas$/, { includeHiddenElements: true }),
    ).toBeOnTheScreen();
  });

  it('names the cause and the row of a damaged file', async () => {
    await renderImportOf('ideas.csv', strToU8('title,note\nMilk,"oat'));

    expect(await screen.findByText(/quotation mark.*row 2/)).toBeOnTheScreen();
  });

  it('continues after a storage failure', async () => {
    const app = await renderImportOf('list.txt', buildTextList(2));
    await screen.findByText('In this file');
    app.services.storage.failWrites();
    await pressButton(/^Import 2\sideas$/);
    await screen.findByText('Couldn’t finish the import');
    app.services.storage.stopFailing();

    await pressButton('Continue the import');

    expect(await screen.findByText('Import complete')).toBeOnTheScreen();
    expect(app.getNotebook().getUsage().activeIdeaCount).toBe(2);
  });
});
