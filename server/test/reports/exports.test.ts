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
import { MINUTE_MS } from '../support/durations.ts';
import { createApprovedDocument, createRegisteredDocument } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

let organisation, admin, member, director, unitIds;
beforeEach(async () => {
  organisation = await createOrganisationOn(server, '2027-02-01');
  ({ admin, member, director, unitIds } = organisation);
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
    await checkInAt(server, member, '2027-02-02T08:40', { elapsedMs: 10 * MINUTE_MS });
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
