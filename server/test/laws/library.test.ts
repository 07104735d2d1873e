import { describe, expect, it } from 'vitest';
import { getSampleLawPath } from '../../dev/sample/seedLaws.ts';
import {
  importNationalLibrary,
  readManifest,
} from '../../src/modules/laws/importNationalLibrary.ts';
import { createClient, listItems, requireSuccess } from '../support/client.ts';
import { createTestOrganisation, createTestUser } from '../support/factories.ts';
import { startSecondServer, startTestServer } from '../support/testServer.ts';
import {
  askQuestion,
  createFakeLawSearch,
  createTestLaw,
  listLaws,
  parkingText,
  recordsText,
  sendLaw,
} from './support.ts';

const server = await startTestServer();
await importNationalLibrary(server.context, await readManifest(getSampleLawPath('manifest.json')));
const outsider = await createTestUser(server);
const other = await createTestOrganisation(server);
const QUESTION = 'Where are bicycles parked?';

const listArticles = (user, lawId, query = '') =>
  listItems(user.root, `/laws/${lawId}/articles?${query}`);
const listCitedLawIds = async (user, orgId, question = QUESTION) =>
  (await askQuestion(user, question, orgId)).citations.map(citation => citation.lawId);

async function createOrganisationWithLaw() {
  const organisation = await createTestOrganisation(server);
  return { ...organisation, law: await createTestLaw(organisation.admin) };
}

/** Signs `user` in to a second server process on the same database. */
async function connectSecondServer(user, overrides = {}) {
  const secondServer = await startSecondServer(server, overrides);
  return {
    root: createClient(secondServer, user.token),
    organisation: orgId => createClient(secondServer, user.token, `/orgs/${orgId}`),
  };
}

const publisher = await createOrganisationWithLaw();
const [privateArticle] = await listArticles(
  publisher.member,
  publisher.law.id,
  `orgId=${publisher.orgId}`,
);

describe('importing', () => {
  it('previews the articles and the gaps', async () => {
    const file = await requireSuccess(
      other.admin.upload('law.txt', parkingText.replace('Article 2', 'Article 4')),
    );

    const { body } = await other.admin.post('/laws/preview', { fileId: file.id });

    expect(body).toMatchObject({
      articles: [{ articleNo: '1' }, { articleNo: '4' }],
      gaps: [{ from: 2, to: 3 }],
    });
  });

  it("refuses another user's upload", async () => {
    const file = await requireSuccess(other.member.upload('law.txt', parkingText));

    expect((await other.admin.post('/laws/preview', { fileId: file.id })).body.code).toBe(
      'FILE_UNKNOWN',
    );
  });

  it('replaces a law', async () => {
    const { admin, orgId, law } = await createOrganisationWithLaw();

    const replacement = await createTestLaw(admin, parkingText, { replacedLawId: law.id });

    expect(await listCitedLawIds(admin, orgId)).toEqual([replacement.id]);
  });

  it('keeps the old law if storing its replacement fails', async () => {
    const { admin, orgId, law } = await createOrganisationWithLaw();
    const lawSearch = {
      ...createFakeLawSearch(),
      indexLaw: () => Promise.reject(new Error('Test failure')),
    };
    const failingServer = await connectSecondServer(admin, { lawSearch });

    await sendLaw(failingServer.organisation(orgId), parkingText, { replacedLawId: law.id });

    expect(await listCitedLawIds(admin, orgId)).toEqual([law.id]);
  });

  it('reaches another server process at once', async () => {
    const { admin, orgId } = await createTestOrganisation(server);
    const secondServer = await connectSecondServer(admin);
    await askQuestion(secondServer, QUESTION, orgId);

    const law = await createTestLaw(admin);

    expect(await listCitedLawIds(secondServer, orgId)).toEqual([law.id]);
  });
});

describe('browsing', () => {
  it("pages through the organisation's laws and then the national ones", async () => {
    const path = `/laws?orgId=${publisher.orgId}&limit=2`;
    const firstPage = await requireSuccess(publisher.member.root.get(path));
    const secondPage = await requireSuccess(
      publisher.member.root.get(`${path}&cursor=${firstPage.nextCursor}`),
    );

    expect([...firstPage.items, ...secondPage.items].map(law => law.lawNo)).toEqual([
      '07/TEST',
      '01/SAMPLE',
      '02/ຕົວຢ່າງ',
    ]);
  });

  it('finds a law by part of its title', async () => {
    expect(await listLaws(outsider, `search=${encodeURIComponent('ລາພັກ')}`)).toMatchObject([
      { lawNo: '02/ຕົວຢ່າງ' },
    ]);
  });

  it('links an article to the previous and the next', async () => {
    const [law] = await listLaws(outsider);
    const articles = await listArticles(outsider, law.id);

    const { body } = await outsider.get(`/laws/${law.id}/articles/${articles[1].id}`);

    expect(body).toMatchObject({
      articleNo: '2',
      previous: { id: articles[0].id },
      next: { id: articles[2].id },
    });
  });
});

describe('managing', () => {
  it.each([QUESTION, 'Article 1 of the parking rules'])(
    'no longer cites a superseded law for %j',
    async question => {
      const { admin, orgId, law } = await createOrganisationWithLaw();

      await requireSuccess(admin.put(`/laws/${law.id}/status`, { isSuperseded: true }));

      expect(await listCitedLawIds(admin, orgId, question)).toEqual([]);
    },
  );

  it('no longer cites a removed law', async () => {
    const { admin, orgId, law } = await createOrganisationWithLaw();
    await askQuestion(admin, QUESTION, orgId);

    await requireSuccess(admin.delete(`/laws/${law.id}`));

    expect(await listCitedLawIds(admin, orgId)).toEqual([]);
  });

  describe.each([
    ['a national law', async () => (await listLaws(outsider))[0].id],
    ["another organisation's law", async () => publisher.law.id],
  ])('%s', (_name, getLawId) => {
    it.each([
      ['removed', lawId => other.admin.delete(`/laws/${lawId}`)],
      ['superseded', lawId => other.admin.put(`/laws/${lawId}/status`, { isSuperseded: true })],
      ['replaced', lawId => sendLaw(other.admin, recordsText, { replacedLawId: lawId })],
    ])('cannot be %s by an admin', async (_action, send) => {
      expect((await send(await getLawId())).status).toBe(404);
    });
  });
});

describe.each([
  ['a user with no organisation', outsider, undefined],
  ['an admin of another organisation', other.admin, other.orgId],
])("an organisation's law, for %s", (_name, user, ownOrgId) => {
  const ownScope = ownOrgId ? `orgId=${ownOrgId}` : '';
  const lawPath = `/laws/${publisher.law.id}`;
  const lawPaths = [lawPath, `${lawPath}/articles`, `${lawPath}/articles/${privateArticle.id}`];

  it('is not listed', async () => {
    expect((await listLaws(user, ownScope)).map(law => law.id)).not.toContain(publisher.law.id);
  });

  it.each([QUESTION, 'Article 1 of the parking rules'])('is not cited for %j', async question => {
    expect(await listCitedLawIds(user, ownOrgId, question)).toEqual([]);
  });

  it('is not cited even if the search returns it', async () => {
    const lawSearch = Object.assign(createFakeLawSearch(), { articleIds: [privateArticle.id] });

    expect(await listCitedLawIds(await connectSecondServer(user, { lawSearch }), ownOrgId)).toEqual(
      [],
    );
  });

  it('cannot be opened', async () => {
    for (const path of lawPaths)
      expect((await user.root.get(`${path}?${ownScope}`)).status).toBe(404);
  });

  it("cannot be opened through a national law's path", async () => {
    const [law] = await listLaws(user);

    expect((await user.root.get(`/laws/${law.id}/articles/${privateArticle.id}`)).status).toBe(404);
  });

  it('cannot be read by naming its organisation', async () => {
    for (const path of ['/laws', ...lawPaths])
      expect((await user.root.get(`${path}?orgId=${publisher.orgId}`)).status).toBe(404);
  });

  it('cannot be asked about by naming its organisation', async () => {
    expect(
      (await user.root.post(`/laws/answers?orgId=${publisher.orgId}`, { question: QUESTION }))
        .status,
    ).toBe(404);
  });
});
