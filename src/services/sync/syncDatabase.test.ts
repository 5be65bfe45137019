import { differenceBy, sortBy } from 'es-toolkit/array';
import fc from 'fast-check';
import { buildChange } from '@/stores/database/changes';
import { buildReading } from '@test/support/builders';
import { InMemorySyncStore } from '@test/support/inMemorySyncStore';
import { SimulatedPhone } from '@test/support/simulatedPhone';
import { stepsArbitrary, SyncSimulation } from '@test/support/syncSimulation';
import { syncDatabase } from './syncDatabase';

const NOW = new Date('2027-01-09T09:00:00Z');

function checkSimulations(checkResult: (simulation: SyncSimulation) => void) {
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const simulation = new SyncSimulation();
    await simulation.runSteps(steps);
    checkResult(simulation);
  });
  return fc.assert(property, { seed: 1, numRuns: 300 });
}

function createTransport(server: InMemorySyncStore) {
  return {
    pushChanges: jest.fn(async (changes) => server.pushChanges(changes)),
    pullPage: jest.fn(async (since) => server.pullPage(since)),
  };
}

describe('two phones under network faults, restarts, clock skew and restored backups', () => {
  it('converge with the server', () =>
    checkSimulations(({ server, phones }) => {
      const expectedReadings = server
        .listChanges()
        .flatMap(({ id, data }) => (data ? { id, ...data } : []));

      for (const phone of phones) {
        expect(sortBy(phone.listReadings(), ['id'])).toEqual(sortBy(expectedReadings, ['id']));
        expect(phone.database.outbox.listEntries()).toEqual([]);
      }
    }));

  it('lose a saved edit only to one that is at least as late', () =>
    checkSimulations(({ server, savedChanges }) => {
      const storedById = new Map(server.listChanges().map((change) => [change.id, change]));

      const lostChanges = savedChanges.filter(
        ({ id, updatedAt }) => updatedAt > (storedById.get(id)?.updatedAt ?? ''),
      );

      expect(lostChanges).toEqual([]);
    }));

  it('never hold a version that no phone saved', () =>
    checkSimulations(({ server, savedChanges, heldChanges }) => {
      const changes = [...heldChanges, ...server.listChanges()];

      expect(differenceBy(changes, savedChanges, (change) => JSON.stringify(change))).toEqual([]);
    }));
});

it('pushes a large outbox in batches', async () => {
  const transport = createTransport(new InMemorySyncStore());
  const { database } = new SimulatedPhone();
  database.saveRecords(
    'bpReading',
    Array.from({ length: 450 }, () => buildReading()),
    NOW,
  );

  await syncDatabase(database, transport);

  expect(transport.pushChanges.mock.calls.map(([batch]) => batch.length)).toEqual([200, 200, 50]);
});

it('reports progress after each page', async () => {
  const server = new InMemorySyncStore(2);
  server.pushChanges(
    Array.from({ length: 5 }, () => buildChange('bpReading', buildReading(), NOW.toISOString())),
  );
  const onProgress = jest.fn();

  await syncDatabase(new SimulatedPhone().database, createTransport(server), onProgress);

  expect(onProgress.mock.calls.flat()).toEqual([0.4, 0.8, 1]);
});

it('uploads a record again when the server is restored before the first pull', async () => {
  const server = new InMemorySyncStore();
  const restoreBackup = server.createBackup();
  const transport = createTransport(server);
  const { database } = new SimulatedPhone();
  database.saveRecords('bpReading', [buildReading()], NOW);
  transport.pullPage.mockImplementationOnce(async (since) => {
    restoreBackup();
    return server.pullPage(since);
  });

  await syncDatabase(database, transport);

  expect(server.listChanges()).toHaveLength(1);
});
