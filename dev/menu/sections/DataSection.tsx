import { reloadAppAsync } from 'expo';
import type { ReactElement } from 'react';

import type { Notebook } from '@/db/notebook';
import { useServices, useStores } from '@/hooks/useAppContext';
import { removeLocalData } from '@/sync/deviceOnlyData';

import { loadLargeNotebook, loadSampleNotebook } from '../../sampleData/loadNotebooks';
import { DevButton, DevSection } from '../controls';

export const sortOrder = 10;

export default function DataSection(): ReactElement {
  const services = useServices();
  const { notebookStore, syncStore } = useStores();

  function getNotebook(): Notebook {
    return notebookStore.getState().notebook;
  }

  async function clearData(): Promise<void> {
    await syncStore.getState().stop();
    await removeLocalData(getNotebook(), services.files);
    await reloadAppAsync();
  }

  return (
    <DevSection title="Data">
      <DevButton
        label="Load the sample notebook"
        closesMenu
        onPress={() => loadSampleNotebook(getNotebook(), services)}
      />
      <DevButton
        label="Load 10,000 ideas and 50,000 entries"
        closesMenu
        onPress={() => loadLargeNotebook(getNotebook(), services)}
      />
      <DevButton label="Clear this notebook on the device" onPress={clearData} />
    </DevSection>
  );
}
