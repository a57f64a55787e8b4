import * as fc from 'fast-check';

import { deleteEntry, restoreEntries } from '@/db/entryRepository';
import { deleteIdea, restoreIdea, setIdeaStatus } from '@/db/ideaRepository';
import type { Row } from '@/db/rows';
import { isRemoteError, RemoteError } from '@/services/remoteDatabase';
import { restoreConflictCopy } from '@/sync/conflictCopies';
import { TEXT_FIELDS } from '@/sync/fields';
import type { WriteTransport } from '@dev/sync/memoryRemote';
import { URGENCIES } from '@domain/records';
import { DAY_MS, MINUTE_MS } from '@domain/units';

import { launchGuest, loseReply, UID, type TestDevice } from './testDevice';

const DEVICE_COUNT = 3;

const STEP_WEIGHTS = {
  create: 2,
  createMany: 1,
  editText: 10,
  revertText: 2,
  changeOtherField: 3,
  toggleDeleted: 4,
  erase: 2,
  addAttachment: 1,
  restoreCopy: 2,
  skewClock: 2,
  restart: 2,
  sync: 10,
  syncLosingReply: 4,
  syncTimingOut: 2,
  deliverLateWrite: 2,
  syncEditingInFlight: 4,
  syncRacingOtherDevice: 3,
};

type StepType = keyof typeof STEP_WEIGHTS;
type TextCollection = 'ideas' | 'entries';

interface Step {
  type: StepType;
  deviceIndex: number;
  /** Selects the record and the variant of the step. */
  choice: number;
}

export const stepArbitrary: fc.Arbitrary<Step> = fc.record({
  type: fc.oneof(
    ...Object.entries(STEP_WEIGHTS).map(([type, weight]) => ({
      arbitrary: fc.constant(type as StepType),
      weight,
    })),
  ),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  choice: fc.nat(47),
});

const CLOCK_SKEWS_MS = [MINUTE_MS, -MINUTE_MS, 40 * DAY_MS, -365 * DAY_MS, 365 * DAY_MS];
/** Steps choose among few records, so that they conflict often. */
const CONTESTED_RECORD_COUNT = 3;

function getText({ record }: Row, field: string) {
  return Reflect.get(record, field) as string;
}

function listRecordTexts(collection: TextCollection, row: Row) {
  return TEXT_FIELDS[collection].map((field) => getText(row, field));
}

function listCopyTexts(row: Row) {
  return row.conflictCopies?.map((copy) => copy.text) ?? [];
}

export function listTexts({ notebook }: TestDevice) {
  return (['ideas', 'entries'] as const).flatMap((collection) =>
    notebook
      .listRows(collection)
      .flatMap((row) => [...listRecordTexts(collection, row), ...listCopyTexts(row)]),
  );
}

/** Three devices of one account, and a model of which texts their users still expect to find. */
export class Simulation {
  /** Every typed text is unique. It leaves this set when a user who sees it replaces or erases it. */
  readonly expectedTexts = new Set<string>();

  private readonly contestedRecords: { collection: TextCollection; id: string }[] = [];
  private readonly erasedIds = new Set<string>();
  private readonly copyTextsById = new Map<string, Set<string>>();
  private readonly lateCommits: (() => void)[] = [];
  private textCount = 0;
  private idCount = 0;

  private constructor(readonly devices: TestDevice[]) {}

  static async create(isPremium: boolean) {
    const devices: TestDevice[] = [];
    const simulation = new Simulation(devices);
    while (devices.length < DEVICE_COUNT) {
      const device = await launchGuest(devices[0]);
      device.services.generateId = () => simulation.generateId();
      devices.push(device);
      await device.signIn();
      simulation.watchConflictCopies(device);
    }
    if (isPremium) {
      devices[0]!.server.premiumUids.add(UID);
    }
    await simulation.createRecord(devices[0]!, 'ideas');
    await simulation.createRecord(devices[0]!, 'entries');
    await simulation.syncAll();
    return simulation;
  }

  async syncAll() {
    for (const device of this.devices) {
      await device.sync();
    }
  }

  /** Erasing a record also removes its conflict copies, on whichever device they are. */
  listErasedCopyTexts() {
    return [...this.erasedIds].flatMap((id) => [...(this.copyTextsById.get(id) ?? [])]);
  }

  async runStep({ type, deviceIndex, choice }: Step) {
    const device = this.devices[deviceIndex]!;
    const otherDevice = this.devices[(deviceIndex + 1) % DEVICE_COUNT]!;
    const { collection, id } = this.contestedRecords[choice % this.contestedRecords.length]!;
    const variant = Math.floor(choice / 6);
    const syncWith = (transport: WriteTransport) => () => device.sync(transport);
    const withRow = (act: (row: Row) => Promise<unknown> | undefined) => async () => {
      const row = device.notebook.getRow(collection, id);
      return row && !row.record.erased ? act(row) : undefined;
    };
    const field = TEXT_FIELDS[collection][variant % TEXT_FIELDS[collection].length]!;
    const editText = withRow((row) =>
      this.replaceText(device, collection, row, field, this.createText()),
    );

    const actions: Record<StepType, () => unknown> = {
      create: () => this.createRecord(device, variant % 2 === 0 ? 'ideas' : 'entries'),
      createMany: () => this.createEnoughForBulkPath(device),
      editText,
      revertText: withRow((row) => {
        const baseText = Reflect.get(row.baseValues ?? {}, field) as string | undefined;
        return baseText ? this.replaceText(device, collection, row, field, baseText) : undefined;
      }),
      changeOtherField: withRow((row) => this.changeOtherField(device, collection, row, variant)),
      toggleDeleted: withRow((row) => this.toggleDeleted(device, collection, row)),
      erase: withRow((row) => this.erase(device, collection, row)),
      addAttachment: withRow(({ record }) =>
        collection === 'entries' && !record.deleted ? device.addAttachment(id) : undefined,
      ),
      restoreCopy: withRow(
        ({ conflictCopies: [copy] = [] }) =>
          copy &&
          device.write((transaction) => restoreConflictCopy(transaction, collection, id, copy)),
      ),
      skewClock: () =>
        device.services.clock.advance(CLOCK_SKEWS_MS[variant % CLOCK_SKEWS_MS.length]!),
      restart: async () => {
        await device.launch();
        this.watchConflictCopies(device);
      },
      sync: () => device.sync(),
      syncLosingReply: syncWith(loseReply),
      syncTimingOut: syncWith((commit) => {
        this.lateCommits.push(commit);
        throw new RemoteError('unreachable');
      }),
      deliverLateWrite: () => this.deliverLateWrite(),
      syncEditingInFlight: syncWith(async (commit) => {
        await editText();
        await (variant < 4 ? commit() : loseReply(commit));
      }),
      syncRacingOtherDevice: syncWith(async (commit) => {
        await otherDevice.sync();
        commit();
      }),
    };
    await actions[type]();
  }

  private generateId() {
    this.idCount += 1;
    return `00000000-0000-4000-8000-${String(this.idCount).padStart(12, '0')}`;
  }

  private createText() {
    this.textCount += 1;
    const text = `text ${this.textCount}`;
    this.expectedTexts.add(text);
    return text;
  }

  private watchConflictCopies({ notebook }: TestDevice) {
    notebook.subscribe(() => {
      for (const { collection, id } of this.contestedRecords) {
        const row = notebook.getRow(collection, id);
        const knownTexts = this.copyTextsById.get(id) ?? [];
        this.copyTextsById.set(id, new Set([...knownTexts, ...(row ? listCopyTexts(row) : [])]));
      }
    });
  }

  private async createRecord(device: TestDevice, collection: TextCollection) {
    const id = await (collection === 'ideas'
      ? device.addIdea({ title: this.createText(), note: this.createText() })
      : device.addEntry({ text: this.createText() }));
    if (this.contestedRecords.length < CONTESTED_RECORD_COUNT) {
      this.contestedRecords.push({ collection, id });
    }
  }

  private async createEnoughForBulkPath(device: TestDevice) {
    for (let index = 0; index < 20; index += 1) {
      await this.createRecord(device, index < 5 ? 'ideas' : 'entries');
    }
  }

  private replaceText(
    device: TestDevice,
    collection: TextCollection,
    row: Row,
    field: string,
    text: string,
  ) {
    if (getText(row, field) !== text) {
      this.expectedTexts.delete(getText(row, field));
    }
    return device.write((transaction) =>
      transaction.updateRecord(collection, row.record.id, { [field]: text }),
    );
  }

  private changeOtherField(
    device: TestDevice,
    collection: TextCollection,
    { record }: Row,
    variant: number,
  ) {
    const isEven = variant % 2 === 0;
    return device.write((transaction) => {
      if (collection === 'entries') {
        transaction.updateRecord('entries', record.id, { kind: isEven ? 'event' : 'thought' });
      } else if (variant < URGENCIES.length) {
        transaction.updateRecord('ideas', record.id, { urgency: URGENCIES[variant] });
      } else {
        setIdeaStatus(transaction, record.id, isEven ? 'active' : 'completed');
      }
    });
  }

  private toggleDeleted(device: TestDevice, collection: TextCollection, { record }: Row) {
    return device.write((transaction) => {
      if (collection === 'ideas') {
        (record.deleted ? restoreIdea : deleteIdea)(transaction, record.id);
      } else if (record.deleted) {
        restoreEntries(transaction, [record.id]);
      } else {
        deleteEntry(transaction, record.id);
      }
    });
  }

  private async erase(device: TestDevice, collection: TextCollection, row: Row) {
    if (row.record.deleted) {
      listRecordTexts(collection, row).forEach((text) => this.expectedTexts.delete(text));
      this.erasedIds.add(row.record.id);
      await device.syncState.eraseRecords([{ collection, id: row.record.id }]);
    }
  }

  private deliverLateWrite() {
    try {
      this.lateCommits.shift()?.();
    } catch (error) {
      if (!isRemoteError(error, 'denied')) {
        throw error;
      }
    }
  }
}
