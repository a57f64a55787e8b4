import { useEffect, type PropsWithChildren, type ReactNode } from 'react';

import { Notebook } from '@/db/notebook';
import { ENTITLEMENT_KEY } from '@/db/selectors';
import { useServices, useStores } from '@/hooks/useAppContext';
import type { Services } from '@/services/services';
import { startApp } from '@/startApp';

import { createDevServices } from '../createDevServices';
import { createPreviewDeviceServices } from '../device/browser/createPreviewDeviceServices';
import { DevMenuHost } from '../menu/DevMenuHost';
import { writePlanOverride } from '../planOverride';
import { loadLargeNotebook, loadSampleNotebook } from '../sampleData/loadNotebooks';
import { storeSampleRecords } from '../sampleData/sampleRecords';
import { cancelPressAfterDrag } from './cancelPressAfterDrag';
import { moveCursorToEndOnFocus } from './moveCursorToEndOnFocus';
import type { PreviewSetup } from './previewSetup';
import { simulateFontScale } from './simulateFontScale';

const IS_SEEDED_KEY = 'isSeeded';
const NO_RECORDS = { categories: [], ideas: [], entries: [], attachments: [] };

const setup: PreviewSetup = globalThis.previewSetup ?? { usesEmulators: true, hasDevMenu: true };

async function seedStorage(services: Services): Promise<void> {
  const notebook = await Notebook.open(null, services);
  if (setup.sampleData === 'sample') {
    await loadSampleNotebook(notebook, services);
  }
  if (setup.sampleData === 'large') {
    await loadLargeNotebook(notebook, services);
  }
  await storeSampleRecords(notebook, { ...NO_RECORDS, ...setup.records });
  if (setup.isPremium) {
    await writePlanOverride(services.storage, 'premium');
    const entitlement = await services.entitlements.fetchEntitlement(null);
    await notebook.transact((transaction) => transaction.setValue(ENTITLEMENT_KEY, entitlement));
  }
  await notebook.close();
}

function PreviewHost({ children }: PropsWithChildren): ReactNode {
  const services = useServices();
  const stores = useStores();
  useEffect(() => {
    globalThis.previewApp = { services, stores };
  }, [services, stores]);
  return setup.hasDevMenu ? <DevMenuHost>{children}</DevMenuHost> : children;
}

export async function startPreview(): Promise<void> {
  const services = createDevServices(await createPreviewDeviceServices(), {
    usesEmulators: setup.usesEmulators ?? false,
  });
  if (setup.startTime !== undefined) {
    const offsetMs = setup.startTime - Date.now();
    services.clock.now = () => Date.now() + offsetMs;
  }
  cancelPressAfterDrag();
  moveCursorToEndOnFocus();
  if (setup.fontScale !== undefined) {
    simulateFontScale(setup.fontScale);
  }
  // sessionStorage outlives a reload, which must find the data as the test left it.
  if (globalThis.previewSetup && !sessionStorage.getItem(IS_SEEDED_KEY)) {
    await seedStorage(services);
    sessionStorage.setItem(IS_SEEDED_KEY, 'true');
  }
  await globalThis.beforePreviewStart?.(services);
  startApp(services, PreviewHost);
}
