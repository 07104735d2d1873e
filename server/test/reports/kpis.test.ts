import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { documents } from '../../src/modules/documents/tables.ts';
import { units } from '../../src/modules/organisations/tables.ts';
import { createOrganisationOn, setLocalTime } from '../support/attendance.ts';
import { requireSuccess } from '../support/client.ts';
import {
  createApprovedDocument,
  createSubmittedDocument,
  createTestDocument,
  decideDocument,
} from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

// Every time is a wall time in Vientiane (UTC+7). 1 February 2027 is a Monday.
let organisation, admin, member, divisionHead, director, minister, unitIds;
beforeEach(async () => {
  organisation = await createOrganisationOn(server, '2027-01-28');
  ({ admin, member, divisionHead, director, minister, unitIds } = organisation);
});

const getReport = (month, client = admin) =>
  requireSuccess(client.get(`/reports/kpis?month=${month}`));
const getKpis = async month => (await getReport(month)).kpis;

function completeDocumentAt(localTime, fields = {}) {
  setLocalTime(server, localTime);
  return createApprovedDocument(organisation, fields);
}

function submitDocumentAt(localTime, fields = {}) {
  setLocalTime(server, localTime);
  return createSubmittedDocument(organisation, fields);
}

async function decideAt(localTime, approvers, documentId, decision = 'approve') {
  setLocalTime(server, localTime);
  for (const approver of approvers) await decideDocument(approver, documentId, decision);
}

it('reports no data, not zero, for each figure whose denominator is zero', async () => {
  expect(await getKpis('2026-12')).toEqual({
    documentsProcessed: 0,
    averageApprovalDays: null,
    onTimeRate: null,
    attendanceRate: null,
  });
});

describe('documents processed', () => {
  it("splits months at midnight in the organisation's time zone", async () => {
    // All three complete on 31 January in UTC. In Vientiane, one does in January and two in February.
    await completeDocumentAt('2027-01-31T23:59:59');
    await completeDocumentAt('2027-02-01T00:00');
    await completeDocumentAt('2027-02-01T06:30');

    const { trend } = await getReport('2027-02');

    expect(trend.map(({ month, kpis }) => [month, kpis.documentsProcessed])).toEqual([
      ['2026-09', 0],
      ['2026-10', 0],
      ['2026-11', 0],
      ['2026-12', 0],
      ['2027-01', 1],
      ['2027-02', 2],
    ]);
    expect((await getKpis('2027-01')).documentsProcessed).toBe(1);
  });

  it('counts a rejection after the document is revised, and no open document', async () => {
    // 1 rejected + 0 for the one still in review = 1.
    await submitDocumentAt('2027-02-01T09:00');
    const { id } = await submitDocumentAt('2027-02-01T09:00');
    await decideAt('2027-02-02T09:00', [divisionHead], id, 'reject');
    await requireSuccess(member.post(`/documents/${id}/revise`));

    expect((await getKpis('2027-02')).documentsProcessed).toBe(1);
  });

  it('counts a document once if it is rejected and completed in one month', async () => {
    const { id } = await submitDocumentAt('2027-02-01T09:00');
    await decideAt('2027-02-02T09:00', [divisionHead], id, 'reject');
    await requireSuccess(member.post(`/documents/${id}/revise`));
    await requireSuccess(member.post(`/documents/${id}/submit`));
    await decideAt('2027-02-03T09:00', [divisionHead, director, minister], id);

    expect((await getKpis('2027-02')).documentsProcessed).toBe(1);
  });
});

describe('average approval days', () => {
  it('averages submission to final decision, in the month of that decision', async () => {
    // Approved: 29 January 00:00 to 1 February 00:00 = 3 days. Its first step, in January, is not final.
    // Rejected: 1 February 09:00 to 2 February 21:00 = 1.5 days. February: (3 + 1.5) / 2 = 2.25.
    const approved = await submitDocumentAt('2027-01-29T00:00');
    await decideAt('2027-01-30T09:00', [divisionHead], approved.id);
    await decideAt('2027-02-01T00:00', [director, minister], approved.id);
    const rejected = await submitDocumentAt('2027-02-01T09:00');
    await decideAt('2027-02-02T21:00', [divisionHead], rejected.id, 'reject');

    expect((await getKpis('2027-02')).averageApprovalDays).toBe(2.25);
    expect((await getKpis('2027-01')).averageApprovalDays).toBeNull();
  });

  it('ignores a round that was withdrawn after its first approval', async () => {
    const { id } = await submitDocumentAt('2027-02-01T09:00');
    await decideAt('2027-02-02T09:00', [divisionHead], id);
    await requireSuccess(member.post(`/documents/${id}/withdraw`));

    expect((await getKpis('2027-02')).averageApprovalDays).toBeNull();
  });

  it('ends at the final approval even if the document is completed later', async () => {
    // 1 to 3 February = 2 days. A signature on 20 February moves completedAt only.
    const { id } = await submitDocumentAt('2027-02-01T09:00');
    await decideAt('2027-02-03T09:00', [divisionHead, director, minister], id);
    await server.database
      .update(documents)
      .set({ completedAt: new Date('2027-02-20T02:00Z') })
      .where(eq(documents.id, id));

    expect((await getKpis('2027-02')).averageApprovalDays).toBe(2);
  });
});

describe('on-time rate', () => {
  it('divides documents completed by their due date by those completed with one', async () => {
    // On time: the first two. Late: the third, although it is still 2 February in UTC.
    // The fourth has no due date and the fifth is rejected, so the rate is 2 / 3.
    const dueDate = '2027-02-02';
    await completeDocumentAt('2027-02-01T09:00', { dueDate });
    await completeDocumentAt('2027-02-02T23:59:59', { dueDate });
    await completeDocumentAt('2027-02-03T00:00', { dueDate });
    await completeDocumentAt('2027-02-03T09:00');
    const { id } = await submitDocumentAt('2027-02-03T09:00', { dueDate });
    await decideDocument(divisionHead, id, 'reject');

    expect((await getKpis('2027-02')).onTimeRate).toBe(2 / 3);
  });

  it('has no data if no completed document has a due date', async () => {
    await completeDocumentAt('2027-02-01T09:00');

    expect((await getKpis('2027-02')).onTimeRate).toBeNull();
  });
});

describe('scope', () => {
  beforeEach(async () => {
    // One document of the division, and one of the cabinet, whose chain is the minister alone.
    await completeDocumentAt('2027-02-01T09:00');
    const { id } = await createTestDocument(organisation.secretariat);
    await requireSuccess(organisation.secretariat.post(`/documents/${id}/submit`));
    await decideDocument(minister, id);
  });

  it('gives an admin the organisation, split by top-level unit', async () => {
    const { kpis, units: unitRows } = await getReport('2027-02');

    expect(kpis.documentsProcessed).toBe(2);
    expect(unitRows.map(unit => [unit.name, unit.kpis.documentsProcessed])).toEqual([
      ['Cabinet', 1],
      ['Department', 1],
      ['Finance', 0],
      [organisation.name, 0],
    ]);
  });

  it('gives a head their unit and those below it', async () => {
    const { kpis, units: unitRows } = await getReport('2027-02', director);

    expect(kpis.documentsProcessed).toBe(1);
    expect(unitRows.map(unit => unit.name)).toEqual(['Division', 'Department']);
  });

  it('gives the head of two separate units both', async () => {
    await server.database
      .update(units)
      .set({ headUserId: director.userId })
      .where(eq(units.id, unitIds.cabinet));

    const report = await getReport('2027-02', director);

    expect(report.units.map(unit => [unit.name, unit.kpis.documentsProcessed])).toEqual([
      ['Cabinet', 1],
      ['Department', 1],
    ]);
  });

  it('tells the app who heads a unit', async () => {
    const getMembership = async client => (await client.root.get('/me')).body.memberships[0];

    expect((await getMembership(director)).isUnitHead).toBe(true);
    expect((await getMembership(member)).isUnitHead).toBe(false);
  });

  it("excludes another organisation's work", async () => {
    const other = await createOrganisationOn(server, '2027-02-01');

    expect((await getReport('2027-02', other.admin)).kpis).toMatchObject({
      documentsProcessed: 0,
      averageApprovalDays: null,
    });
  });
});

describe.each(['kpis', 'stuck-work', 'kpis.xlsx', 'attendance.xlsx'])('the report %s', name => {
  const path = `/reports/${name}?month=2027-02&language=en`;

  it('is refused for a unit that the head does not lead', async () => {
    expect((await director.get(`${path}&unitId=${unitIds.cabinet}`)).status).toBe(404);
  });

  it('is refused to a member', async () => {
    expect((await member.get(path)).status).toBe(403);
  });
});
