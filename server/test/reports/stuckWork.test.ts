import { beforeEach, describe, expect, it } from 'vitest';
import { createOrganisationOn, setLocalTime } from '../support/attendance.ts';
import { requireSuccess } from '../support/client.ts';
import {
  createApprovedDocument,
  createRegisteredDocument,
  createSubmittedDocument,
  createTestDocument,
  decideDocument,
} from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

let organisation, admin, member, director;
beforeEach(async () => {
  organisation = await createOrganisationOn(server, '2027-02-01');
  ({ admin, member, director } = organisation);
});

describe('stuck work', () => {
  const getStuckWork = client => requireSuccess(client.get('/reports/stuck-work'));

  it('lists open documents past their due date, longest overdue first', async () => {
    await createRegisteredDocument(organisation, { title: 'Due yesterday', dueDate: '2027-02-04' });
    await createRegisteredDocument(organisation, { title: 'Due Monday', dueDate: '2027-02-01' });
    await createRegisteredDocument(organisation, { title: 'Due today', dueDate: '2027-02-05' });
    await createApprovedDocument(organisation, { title: 'Completed', dueDate: '2027-02-01' });
    await createTestDocument(member, { title: 'Draft', dueDate: '2027-02-01' });
    setLocalTime(server, '2027-02-05T00:00');

    expect((await getStuckWork(admin)).overdueDocuments).toMatchObject({
      totalCount: 2,
      items: [
        { document: { title: 'Due Monday' }, dayCount: 4 },
        { document: { title: 'Due yesterday' }, dayCount: 1 },
      ],
    });
  });

  it('lists pending steps with their approver, longest waiting first', async () => {
    const advanced = await createSubmittedDocument(organisation);
    await createSubmittedDocument(organisation);
    setLocalTime(server, '2027-02-03T06:00');
    await decideDocument(organisation.divisionHead, advanced.id);
    setLocalTime(server, '2027-02-04T12:00');

    expect((await getStuckWork(admin)).waitingSteps.items).toMatchObject([
      { approver: { displayName: 'Division head' }, unitName: 'Division', dayCount: 3 },
      { approver: { displayName: 'Director' }, unitName: 'Department', dayCount: 1 },
    ]);
  });

  it('does not identify a document that the head may not read', async () => {
    await createSubmittedDocument(organisation, { dueDate: '2027-01-20' });
    const expectedList = { items: [{ document: null }] };

    expect(await getStuckWork(director)).toMatchObject({
      overdueDocuments: expectedList,
      waitingSteps: expectedList,
    });
  });

  it("omits the documents of a unit outside the head's own", async () => {
    const { id } = await createTestDocument(organisation.secretariat, { dueDate: '2027-01-20' });
    await requireSuccess(organisation.secretariat.post(`/documents/${id}/submit`));
    const emptyList = { totalCount: 0, items: [] };

    expect(await getStuckWork(director)).toEqual({
      overdueDocuments: emptyList,
      waitingSteps: emptyList,
    });
  });
});
