import { beforeEach, describe, expect, it } from 'vitest';
import { getSampleLawPath } from '../../dev/sample/seedLaws.ts';
import {
  importNationalLibrary,
  readManifest,
} from '../../src/modules/laws/importNationalLibrary.ts';
import { rebuildLawIndexes } from '../../src/modules/laws/rebuildLawIndexes.ts';
import { lawIndexes } from '../../src/modules/laws/tables.ts';
import { createTestOrganisation } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';
import { askQuestion, createTestLaw, listLaws } from './support.ts';

const server = await startTestServer();
const entries = await readManifest(getSampleLawPath('manifest.json'));
const { admin, orgId } = await createTestOrganisation(server);
const ownLaw = await createTestLaw(admin);

beforeEach(() => importNationalLibrary(server.context, entries));

describe('importNationalLibrary', () => {
  it('replaces the laws of an earlier run', async () => {
    await importNationalLibrary(server.context, entries);

    expect(await listLaws(admin)).toHaveLength(entries.length);
  });

  it('replaces a law whose title has no-break spaces this time', async () => {
    const lawTitle = entries[0].lawTitle.replaceAll(' ', '\u00a0');

    await importNationalLibrary(server.context, [{ ...entries[0], lawTitle }]);

    expect(await listLaws(admin)).toHaveLength(entries.length);
  });

  it('changes nothing if one file cannot be read', async () => {
    const lawsBefore = await listLaws(admin);

    await expect(
      importNationalLibrary(server.context, [entries[0], { ...entries[1], path: 'missing.txt' }]),
    ).rejects.toThrow('missing.txt');

    expect(await listLaws(admin)).toEqual(lawsBefore);
  });

  it('prunes only the national laws that the manifest omits', async () => {
    await importNationalLibrary(server.context, [entries[0]], { shouldPrune: true });

    const remainingLaws = await listLaws(admin, `orgId=${orgId}`);
    expect(remainingLaws.map(law => law.lawNo)).toEqual([ownLaw.lawNo, entries[0].lawNo]);
  });
});

describe('rebuildLawIndexes', () => {
  it('replaces an index that cannot be read', async () => {
    await server.database.update(lawIndexes).set({ content: Buffer.from('outdated') });

    await rebuildLawIndexes(server.context);

    const { citations } = await askQuestion(admin, 'Where are bicycles parked?', orgId);
    expect(citations).toMatchObject([{ lawId: ownLaw.id, articleNo: '1' }]);
  });
});
