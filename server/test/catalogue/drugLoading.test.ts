import { afterAll, afterEach, describe, expect, it, onTestFinished } from 'vitest';
import { seedSampleCatalogues } from '../../dev/sampleCatalogues/seedSampleCatalogues.js';
import { lockCatalogue, replaceRows } from '../../src/services/catalogue/catalogueStore.js';
import { startCatalogueUpdates } from '../../src/services/catalogue/catalogueUpdates.js';
import { createCatalogueServer } from '../support/catalogueServer.js';
import { serveFiles, serveRequests, writeDirectory } from '../support/catalogueSources.js';
import {
  buildRxTermsFiles,
  buildRxTermsRecord,
  formatRxTermsText,
  getPastVersion,
} from '../support/rxTermsFixtures.js';

const OLD_VERSION = getPastVersion(5);
const NEW_VERSION = getPastVersion(2);
const NEW_ARCHIVE_NAME = `RxTerms${NEW_VERSION}.zip`;

const server = await createCatalogueServer();
afterEach(() => server.clearCatalogues());
afterAll(() => server.closeServer());

function formatText(strengthsMg: number[]) {
  return formatRxTermsText(
    strengthsMg.map((mg) => buildRxTermsRecord(`amlodipine ${mg} MG Oral Tablet`)),
  );
}

function buildRelease(version: string, strengthsMg: number[]) {
  return buildRxTermsFiles(version, formatText(strengthsMg));
}

async function loadFiles(files: Record<string, Buffer>) {
  return server.loadSources({ DRUG_CATALOGUE_SOURCE: await serveFiles(files) });
}

async function searchStrengthsMg() {
  return (await server.searchDrugs('amlodipine')).map(({ strength }) => parseFloat(strength));
}

it.each([
  ['URL', serveFiles],
  ['directory', writeDirectory],
])('loads the newest release of a %s', async (_, createSource) => {
  const source = await createSource({
    ...buildRelease(OLD_VERSION, [5]),
    ...buildRelease(NEW_VERSION, [10]),
  });

  await server.loadSources({ DRUG_CATALOGUE_SOURCE: source });

  expect(await searchStrengthsMg()).toEqual([10]);
});

it('loads in the background after startCatalogueUpdates', async () => {
  const source = await serveFiles(buildRelease(NEW_VERSION, [10]));
  const settings = { ...server.settings, DRUG_CATALOGUE_SOURCE: source };

  onTestFinished(startCatalogueUpdates({ ...server, settings }));

  await expect.poll(searchStrengthsMg, { timeout: 30_000 }).toEqual([10]);
});

it('skips suppressed and retired records', async () => {
  const text = formatRxTermsText([
    buildRxTermsRecord('amlodipine 2.5 MG Oral Tablet', { SUPPRESS_FOR: 'C' }),
    buildRxTermsRecord('amlodipine 5 MG Oral Tablet', { IS_RETIRED: 'TRUE' }),
    buildRxTermsRecord('amlodipine 10 MG Oral Tablet'),
  ]);

  await loadFiles(buildRxTermsFiles(NEW_VERSION, text));

  expect(await searchStrengthsMg()).toEqual([10]);
});

it('replaces the catalogue with a newer release', async () => {
  await loadFiles(buildRelease(OLD_VERSION, [5]));

  await loadFiles(buildRelease(NEW_VERSION, [10]));

  expect(await searchStrengthsMg()).toEqual([10]);
});

it('ignores a release that is older than the loaded one', async () => {
  await loadFiles(buildRelease(NEW_VERSION, [10]));

  await loadFiles(buildRelease(OLD_VERSION, [5]));

  expect(await searchStrengthsMg()).toEqual([10]);
});

it('answers from the previous release until its replacement commits', async () => {
  await loadFiles(buildRelease(OLD_VERSION, [5]));

  const strengthsMg = await lockCatalogue(server.pool, 'drugs', async (client) => {
    await replaceRows(client, 'drugs', []);
    return searchStrengthsMg();
  });

  expect(strengthsMg).toEqual([5]);
});

it('downloads a release once when two instances update together', async () => {
  const [archive] = Object.values(buildRelease(getPastVersion(0), [10]));
  let downloadCount = 0;
  const source = await serveRequests((_request, response) => {
    downloadCount += 1;
    response.end(archive);
  });
  const settings = { DRUG_CATALOGUE_SOURCE: source };

  await Promise.all([server.loadSources(settings), server.loadSources(settings)]);

  expect(downloadCount).toBe(1);
});

it('reports a source that has no release', async () => {
  const failures = await loadFiles({});

  expect(failures).toEqual([expect.stringContaining('has no RxTerms<YYYYMM>.zip')]);
});

describe('a bad download', () => {
  const text = formatText([10, 20]);
  const buildArchive = (content: string) =>
    buildRxTermsFiles(NEW_VERSION, content)[NEW_ARCHIVE_NAME];
  const archive = buildArchive(text);
  const alteredArchive = Buffer.from(
    archive.toString('latin1').replace('20 MG', '90 MG'),
    'latin1',
  );

  it.each([
    ['a truncated zip', archive.subarray(0, 300), /central directory/i],
    ['an HTML page', Buffer.from('<html>Down for maintenance</html>'), /central directory/i],
    ['an altered byte', alteredArchive, /CRC-32/],
    ['a zip of another month', Object.values(buildRelease('200001', [10]))[0], /does not contain/],
    ['text cut inside a record', buildArchive(text.slice(0, -30)), /Record Length/],
    ['text cut between records', buildArchive(formatText([10])), /has 1 rows, expected at least 2/],
    ['a renamed column', buildArchive(text.replace('|ROUTE|', '|WAY|')), /ROUTE/],
    ['a repeated code', buildArchive(text.replace(/^\d+/gm, '7')), /duplicate key/],
  ])('keeps the catalogue and logs the reason for %s', async (_, content, reason) => {
    await loadFiles(buildRelease(OLD_VERSION, [2.5, 5]));

    const failures = await loadFiles({ [NEW_ARCHIVE_NAME]: content });

    expect(failures).toEqual([expect.stringMatching(reason)]);
    expect(await searchStrengthsMg()).toEqual([2.5, 5]);
  });

  it('reports HTTP 500 instead of trying an earlier month', async () => {
    const source = await serveRequests((_request, response) => response.writeHead(500).end());

    const failures = await server.loadSources({ DRUG_CATALOGUE_SOURCE: source });

    expect(failures).toEqual([
      expect.stringContaining(`${getPastVersion(0)}.zip answered HTTP 500`),
    ]);
  });

  it('reports the cause of a connection that drops during the body', async () => {
    const source = await serveRequests((_request, response) => {
      response.write(archive.subarray(0, 100), () => response.destroy());
    });

    const failures = await server.loadSources({ DRUG_CATALOGUE_SOURCE: source });

    expect(failures).toEqual([expect.stringContaining('other side closed')]);
  });
});

describe('the development sample', () => {
  it('is replaced by a release of any age and size', async () => {
    await seedSampleCatalogues(server);

    await loadFiles(buildRelease(OLD_VERSION, [7]));

    expect(await searchStrengthsMg()).toEqual([7]);
  });

  it('does not replace a release', async () => {
    await loadFiles(buildRelease(OLD_VERSION, [7]));

    await seedSampleCatalogues(server);

    expect(await searchStrengthsMg()).toEqual([7]);
  });

  it('is not seeded into a catalogue that has a source', async () => {
    const settings = { ...server.settings, DRUG_CATALOGUE_SOURCE: await writeDirectory({}) };

    await seedSampleCatalogues({ ...server, settings });

    expect((await server.requestSearch('drugs', 'amlodipine')).status).toBe(503);
  });
});
