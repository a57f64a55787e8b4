import * as fc from 'fast-check';

import { ensureCategory } from '@/db/categoryRepository';
import { deleteEntry } from '@/db/entryRepository';
import { COLLECTION_NAMES } from '@domain/records';
import { MINUTE_MS } from '@domain/units';

import { listTexts } from './simulation';
import { launchGuest, launchSignedIn, syncInOrder, UID, type TestDevice } from './testDevice';

const DRAFT_KEY = 'draft/idea';

interface Scenario {
  /** The device whose storage fails. */
  device: TestDevice;
  otherDevice: TestDevice;
  /** It runs once with the failure, and again after a restart. */
  run(): Promise<unknown>;
}

interface Sizes {
  ideaCount: number;
  entryCount: number;
}

/** More than 19 new rows take the bulk path. */
const sizesArbitrary: fc.Arbitrary<Sizes> = fc.record({
  ideaCount: fc.integer({ min: 1, max: 3 }),
  entryCount: fc.constantFrom(1, 3, 25),
});

async function addRecords(device: TestDevice, { ideaCount, entryCount }: Sizes) {
  await device.write((transaction) => ensureCategory(transaction, 'Home'));
  await device.addIdeas(ideaCount);
  for (let index = 1; index < entryCount; index += 1) {
    await device.addEntry({ text: `Entry ${index}` });
  }
  await device.addAttachment(await device.addEntry());
}

async function arrangeGuestMerge(sizes: Sizes): Promise<Scenario> {
  const otherDevice = await launchSignedIn();
  await addRecords(otherDevice, sizes);
  await otherDevice.sync();
  const device = await launchGuest(otherDevice);
  await addRecords(device, sizes);
  await device.notebook.saveDraft<string>(DRAFT_KEY, 'eggs');
  return { device, otherDevice, run: () => device.signIn().then(() => device.sync()) };
}

/** The sync pushes new rows, wins one conflict, loses another, erases a file and pulls. */
async function arrangeSync(sizes: Sizes): Promise<Scenario> {
  const device = await launchSignedIn();
  const otherDevice = await launchSignedIn(device);
  const wonId = await device.addIdea({ title: 'Won' });
  const lostId = await device.addIdea({ title: 'Lost' });
  const erasedId = await device.addEntry({ text: 'Erased' });
  await device.addAttachment(erasedId);
  await syncInOrder(device, otherDevice);

  await device.editIdea(lostId, { note: 'earlier here' });
  otherDevice.services.clock.advance(MINUTE_MS);
  await otherDevice.editIdea(lostId, { note: 'later there' });
  await otherDevice.editIdea(wonId, { note: 'earlier there' });
  await otherDevice.addEntry({ text: 'Pulled' });
  await otherDevice.sync();
  device.services.clock.advance(2 * MINUTE_MS);
  await device.editIdea(wonId, { note: 'later here' });
  await device.write((transaction) => deleteEntry(transaction, erasedId));
  await device.syncState.eraseRecords([{ collection: 'entries', id: erasedId }]);
  await addRecords(device, sizes);
  return { device, otherDevice, run: () => device.sync() };
}

/** Describes what the user has in the end, without the ids, which differ between runs. */
function summarizeOutcome({ device, otherDevice }: Scenario) {
  const { notebook, services } = device;
  return {
    texts: listTexts(device).sort(),
    otherDeviceTexts: listTexts(otherDevice).sort(),
    rowCounts: COLLECTION_NAMES.map((collection) => notebook.listRows(collection).length),
    pendingRowCount: notebook.getPendingRowCount(),
    serverUsage: device.server.getAccount(UID).usage,
    valueKeys: notebook.listValueKeys().sort(),
    draft: notebook.getValue(DRAFT_KEY),
    fileCount: services.files.listDocumentPaths().length,
    uploadedFileCount: device.mediaFiles.listDocumentPaths().length,
    guestKeyCount: services.storage.getContents('guest').size,
  };
}

/** Fails every write from `failureIndex` on, as if the app were killed there, then restarts. */
async function runWithFailure(scenario: Scenario, failureIndex: number) {
  const { device, otherDevice, run } = scenario;
  let writeCount = 0;
  device.services.storage.onWrite = () => {
    writeCount += 1;
    if (writeCount > failureIndex) {
      throw new Error(`Simulated failure of write ${failureIndex}`);
    }
  };
  await Promise.allSettled([run()]);
  device.services.storage.stopFailing();
  await device.launch();
  await run();
  await syncInOrder(otherDevice, device);
  return { writeCount, outcome: summarizeOutcome(scenario) };
}

it.each([
  { operation: 'a guest merge', arrange: arrangeGuestMerge },
  { operation: 'a sync', arrange: arrangeSync },
])('loses and duplicates nothing when storage fails at any write of $operation', ({ arrange }) => {
  const property = fc.asyncProperty(sizesArbitrary, async (sizes) => {
    const expected = await runWithFailure(await arrange(sizes), Infinity);
    expect(expected.outcome.pendingRowCount).toBe(0);
    expect(expected.writeCount).toBeGreaterThan(10);

    for (let failureIndex = 0; failureIndex < expected.writeCount; failureIndex += 1) {
      const { outcome } = await runWithFailure(await arrange(sizes), failureIndex);

      expect({ failureIndex, outcome }).toEqual({ failureIndex, outcome: expected.outcome });
    }
  });

  return fc.assert(property, {
    seed: 3,
    numRuns: 4,
    examples: [[{ ideaCount: 2, entryCount: 25 }]],
  });
});
