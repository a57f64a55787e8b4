import { sortBy } from 'es-toolkit/array';
import * as fc from 'fast-check';

import { COLLECTION_NAMES } from '@domain/records';

import { listTexts, Simulation, stepArbitrary } from './simulation';
import { UID, type TestDevice } from './testDevice';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 200);
const TIMEOUT_PER_SEED_MS = 1_000;
/** The first round pushes, and a pull can queue an edit for the second. The third delivers it. */
const FINAL_ROUND_COUNT = 3;

function listDeviceRecords({ notebook }: TestDevice) {
  const rows = COLLECTION_NAMES.flatMap((collection) => notebook.listRows(collection));
  return sortBy(
    rows.map((row) => row.record),
    ['id'],
  );
}

function listServerRecords({ server }: TestDevice) {
  const documents = COLLECTION_NAMES.flatMap((collection) =>
    server.listChanges({ ownerId: UID, collection, afterSequence: 0, limit: Infinity }),
  );
  return sortBy(
    documents.map(({ sequence, ...record }) => record),
    ['id'],
  );
}

function expectConverged(device: TestDevice) {
  expect(device.services.logger.errors).toEqual([]);
  expect(device.notebook.getPendingRowCount()).toBe(0);
  expect(listDeviceRecords(device)).toEqual(listServerRecords(device));
  expect(device.notebook.getUsage()).toEqual(device.server.getAccount(UID).usage);
}

function listOrphanAttachments({ notebook }: TestDevice) {
  return notebook.indexes.attachments
    .get('live')
    .filter(({ record }) => notebook.getRow('entries', record.entryId)!.record.deleted);
}

function listLostTexts(simulation: Simulation) {
  const keptTexts = new Set([
    ...simulation.devices.flatMap(listTexts),
    ...simulation.listErasedCopyTexts(),
  ]);
  return [...simulation.expectedTexts].filter((text) => !keptTexts.has(text));
}

it(
  'converges on three devices and keeps every text that no user replaced',
  async () => {
    const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 80, size: 'max' });
    const property = fc.asyncProperty(fc.boolean(), stepsArbitrary, async (isPremium, steps) => {
      const simulation = await Simulation.create(isPremium);
      const firstDevice = simulation.devices[0]!;

      for (const step of steps) {
        await simulation.runStep(step);
      }
      // Rows that a free limit refuses converge only once the limit is lifted.
      firstDevice.server.premiumUids.add(UID);
      for (let round = 0; round < FINAL_ROUND_COUNT; round += 1) {
        await simulation.syncAll();
      }

      simulation.devices.forEach(expectConverged);
      expect(listOrphanAttachments(firstDevice)).toEqual([]);
      expect(listLostTexts(simulation)).toEqual([]);
    });

    await fc.assert(property, { seed: 1, numRuns: SEED_COUNT });
  },
  SEED_COUNT * TIMEOUT_PER_SEED_MS,
);
