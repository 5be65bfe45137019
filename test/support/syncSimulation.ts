import fc from 'fast-check';
import type { Change } from '@/api/generated/types.gen';
import { syncDatabase } from '@/services/sync/syncDatabase';
import { buildReading } from './builders';
import { InMemorySyncStore } from './inMemorySyncStore';
import { SimulatedPhone } from './simulatedPhone';

const PAGE_SIZE = 2;

const editArbitrary = fc.record({
  kind: fc.constantFrom('save', 'delete', 'automaticSave'),
  id: fc.constantFrom('a', 'b', 'c'),
  month: fc.constantFrom('2026-11', '2026-12', '2027-01'),
  // The clock advances 1 ms an edit, so a skew of 1 ms produces ties.
  clockSkewMs: fc.constantFrom(0, -1, 1, -3_600_000, 3_600_000),
});

const requestArbitrary = fc.record({
  fault: fc.constantFrom('none', 'dropRequest', 'dropResponse', 'repeatRequest'),
  concurrentEdit: fc.option(editArbitrary, { freq: 2 }),
});

const phoneFields = {
  phoneIndex: fc.constantFrom(0, 1),
  maxWriteCount: fc.option(fc.nat(12), { nil: Infinity, freq: 2 }),
};

const stepArbitrary = fc.oneof(
  {
    weight: 3,
    arbitrary: fc.record({ kind: fc.constant('edit'), edit: editArbitrary, ...phoneFields }),
  },
  {
    weight: 3,
    arbitrary: fc.record({
      kind: fc.constant('sync'),
      requests: fc.array(requestArbitrary, { maxLength: 3 }),
      ...phoneFields,
    }),
  },
  fc.record({ kind: fc.constant('redeliverPush'), pushIndex: fc.nat() }),
  fc.record({ kind: fc.constantFrom('createBackup', 'restoreBackup') }),
);

export const stepsArbitrary = fc.array(stepArbitrary, { maxLength: 40, size: 'max' });

type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
type Edit = ValueOf<typeof editArbitrary>;
type Request = ValueOf<typeof requestArbitrary>;
type Step = ValueOf<typeof stepArbitrary>;

class NetworkError extends Error {}

/** Two phones of one account, and their server. */
export class SyncSimulation {
  readonly server = new InMemorySyncStore(PAGE_SIZE);
  readonly phones = [new SimulatedPhone(), new SimulatedPhone()];
  /** Every edit that reached a phone's storage. */
  readonly savedChanges: Change[] = [];
  /** Every version that a phone held at the end of a step. */
  readonly heldChanges: Change[] = [];
  private readonly sentPushes: Change[][] = [[]];
  private restoreBackup = this.server.createBackup();
  private timestamp = Date.parse('2027-01-09T09:00:00Z');

  /** Runs `steps`, then syncs both phones twice without faults. */
  async runSteps(steps: Step[]) {
    for (const step of steps) {
      await this.runStep(step);
      for (const { database } of this.phones)
        this.heldChanges.push(...database.tables.listAllChanges());
    }
    for (const phone of [...this.phones, ...this.phones]) await phone.syncWithServer(this.server);
  }

  private async runStep(step: Step) {
    switch (step.kind) {
      case 'createBackup':
        this.restoreBackup = this.server.createBackup();
        return;
      case 'restoreBackup':
        return this.restoreBackup();
      case 'redeliverPush':
        return this.server.pushChanges(this.sentPushes[step.pushIndex % this.sentPushes.length]);
      default: {
        const phone = this.phones[step.phoneIndex];
        return phone.runWithWriteLimit(step.maxWriteCount, () =>
          step.kind === 'edit'
            ? this.editRecord(phone, step.edit)
            : this.syncPhone(phone, step.requests),
        );
      }
    }
  }

  private editRecord({ database }: SimulatedPhone, { kind, id, month, clockSkewMs }: Edit) {
    const key = { type: 'bpReading', id } as const;
    const timestamp = ++this.timestamp;
    const editedAt = new Date(kind === 'automaticSave' ? 0 : timestamp + clockSkewMs);
    const reading = buildReading({
      id,
      measuredAt: `${month}-05T07:00:00.000Z`,
      note: String(timestamp),
    });
    const previousEntry = database.outbox.findEntry(key);
    try {
      if (kind === 'delete') database.deleteRecords([key], editedAt);
      else database.saveRecords('bpReading', [reading], editedAt);
    } finally {
      const change = database.outbox.findEntry(key)?.change;
      if (change && change.updatedAt !== previousEntry?.change.updatedAt)
        this.savedChanges.push(change);
    }
  }

  private async syncPhone(phone: SimulatedPhone, requests: Request[]) {
    const remainingRequests = [...requests];
    const sendRequest = async <Reply>(handleRequest: () => Reply) => {
      const { fault, concurrentEdit } = remainingRequests.shift() ?? {};
      if (fault === 'dropRequest') throw new NetworkError();
      if (fault === 'repeatRequest') handleRequest();
      const reply = handleRequest();
      if (concurrentEdit) this.editRecord(phone, concurrentEdit);
      if (fault === 'dropResponse') throw new NetworkError();
      return reply;
    };

    try {
      await syncDatabase(phone.database, {
        pullPage: (since) => sendRequest(() => this.server.pullPage(since)),
        pushChanges: (changes) => {
          this.sentPushes.push(changes);
          return sendRequest(() => this.server.pushChanges(changes));
        },
      });
    } catch (error) {
      if (!(error instanceof NetworkError)) throw error;
    }
  }
}
