import { unzipSync } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { beforeEach, describe, expect, it } from 'vitest';
import {
  checkInAt,
  createOrganisationOn,
  sendCheckOut,
  setLocalTime,
} from '../support/attendance.ts';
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

let organisation, admin, member, director, unitIds;
beforeEach(async () => {
  organisation = await createOrganisationOn(server, '2027-02-01');
  ({ admin, member, director, unitIds } = organisation);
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

describe('exports', () => {
  async function downloadWorkbook(client, name, query = 'language=en') {
    const { bytes } = await client.get(`/reports/${name}.xlsx?month=2027-02&${query}`);
    const sheets = await readExcelFile(bytes);
    return { bytes, sheets: Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, data])) };
  }

  it('writes the KPIs as numbers, or as "No data"', async () => {
    await createApprovedDocument(organisation);
    await checkInAt(server, member, '2027-02-01T08:00');

    const { sheets } = await downloadWorkbook(admin, 'kpis');

    // 1 of 7 members checked in: 14.3%.
    expect(sheets.Month.at(-1)).toEqual(['2027-02', 1, 0, 'No data', 14.3]);
  });

  it('keeps a title that starts with = as text', async () => {
    await createRegisteredDocument(organisation, { title: '=SUM(1,2)', dueDate: '2027-01-20' });

    const { bytes, sheets } = await downloadWorkbook(admin, 'kpis');

    expect(sheets['Overdue documents'][1]).toContain('=SUM(1,2)');
    expect(Buffer.from(unzipSync(bytes)['xl/worksheets/sheet3.xml']).toString()).not.toMatch(
      /<f[ >]/,
    );
  });

  it('omits the number and title of a document that the head may not read', async () => {
    await createRegisteredDocument(organisation, { dueDate: '2027-01-20' });

    const { sheets } = await downloadWorkbook(director, 'kpis');

    expect(sheets['Overdue documents'][1]).toEqual([null, 'Restricted document', 'Division', 12]);
  });

  it("writes each member's counts and daily times", async () => {
    await checkInAt(server, member, '2027-02-01T07:56');
    setLocalTime(server, '2027-02-01T16:05');
    await requireSuccess(sendCheckOut(member));
    await checkInAt(server, member, '2027-02-02T08:40', { elapsedMs: 10 * 60_000 });
    setLocalTime(server, '2027-02-03T12:00');

    const { sheets } = await downloadWorkbook(
      admin,
      'attendance',
      `language=en&unitId=${unitIds.division}`,
    );

    expect(sheets['2027-02'].slice(1).map(row => row.slice(0, 12))).toEqual([
      ['Division head', 'Division', 3, 0, 0, 3, 0, 0, 'Absent', 'Absent', 'Absent', null],
      ['Member', 'Division', 3, 1, 1, 1, 1, 66.7, '07:56–16:05', '08:30 Late', 'Absent', null],
    ]);
  });

  it('writes headings in the requested language', async () => {
    const { sheets } = await downloadWorkbook(admin, 'attendance', 'language=lo');

    expect(sheets['2027-02'][0].slice(0, 2)).toEqual(['ຊື່', 'ໜ່ວຍງານ']);
  });
});
