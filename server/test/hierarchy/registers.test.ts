import readExcelFile from 'read-excel-file/node';
import { beforeEach, describe, expect, it } from 'vitest';
import { requireSuccess } from '../support/client.ts';
import { createTestDocument, createTestOrganisation } from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
let admin, secretariat;

beforeEach(async () => {
  server.clock.set('2027-01-20T03:00:00Z');
  ({ admin, secretariat } = await createTestOrganisation(server));
});

describe('numbering', () => {
  it('continues from the configured number and suffix', async () => {
    await requireSuccess(admin.put('/registers/internal', { suffix: 'ຫກ', nextNumber: 73 }));

    expect((await createTestDocument(secretariat)).refNo).toBe('0073/ຫກ');
  });

  it('skips issued numbers after the counter is lowered', async () => {
    await createTestDocument(secretariat);
    await requireSuccess(admin.put('/registers/internal', { suffix: 'ພນ', nextNumber: 1 }));

    expect((await createTestDocument(secretariat)).refNo).toBe('0002/ພນ');
  });

  it.each([0, 1.5, 1e9, null])('refuses the next number %s', async nextNumber => {
    expect((await admin.put('/registers/internal', { suffix: '', nextNumber })).status).toBe(400);
  });
});

describe('the register book', () => {
  async function exportJanuary(client = secretariat) {
    const { bytes } = await client.get(
      '/register-book?direction=internal&startDate=2027-01-01&endDate=2027-01-31',
    );
    const [{ sheet, data }] = await readExcelFile(bytes);
    const [headings, ...rows] = data;
    return { sheet, headings, titles: rows.map(row => row[headings.indexOf('ເນື້ອໃນຫຍໍ້')]) };
  }

  it('has a Lao sheet name and headings', async () => {
    const { sheet, headings } = await exportJanuary();

    expect(sheet).toBe('ເອກະສານພາຍໃນ');
    expect(headings.slice(0, 4)).toEqual(['ລຳດັບ', 'ເລກທີ', 'ວັນທີຂຶ້ນບັນຊີ', 'ເນື້ອໃນຫຍໍ້']);
  });

  it('keeps a title that starts with = as text', async () => {
    await createTestDocument(secretariat, { title: '=SUM(A1:A9)' });

    expect((await exportJanuary()).titles).toEqual(['=SUM(A1:A9)']);
  });

  it("bounds the dates in the organisation's time zone", async () => {
    for (const time of [
      '2026-12-31T16:59:59Z',
      '2026-12-31T17:00:00Z',
      '2027-01-31T16:59:59Z',
      '2027-01-31T17:00:00Z',
    ]) {
      server.clock.set(time);
      await createTestDocument(secretariat, { title: time });
    }

    expect((await exportJanuary()).titles).toEqual([
      '2026-12-31T17:00:00Z',
      '2027-01-31T16:59:59Z',
    ]);
  });

  it('omits drafts and other directions', async () => {
    await createTestDocument(secretariat, { isDraft: true });
    await createTestDocument(secretariat, { direction: 'outgoing' });

    expect((await exportJanuary()).titles).toEqual([]);
  });

  it('omits from the secretariat a restricted document that an admin registered', async () => {
    await createTestDocument(admin);

    expect((await exportJanuary()).titles).toEqual([]);
  });

  it('is complete for an admin', async () => {
    await createTestDocument(secretariat, { title: 'First' });
    await createTestDocument(admin, { title: 'Second' });

    expect((await exportJanuary(admin)).titles).toEqual(['First', 'Second']);
  });
});
