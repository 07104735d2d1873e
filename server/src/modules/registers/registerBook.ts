import { and, eq, isNotNull, sql, type SQL } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { AppError } from '../../errors.ts';
import { limits } from '../../limits.ts';
import { users } from '../accounts/tables.ts';
import { canReadDocument } from '../documents/access.ts';
import {
  documents,
  type Direction,
  type DocumentRow,
  type DocumentStatus,
} from '../documents/tables.ts';
import { units } from '../organisations/tables.ts';
import type { RegisterBookQuery } from './schemas.ts';

// The register book is an official record, so it is in Lao whatever the user's language.
const sheetNames: Record<Direction, string> = {
  internal: 'ເອກະສານພາຍໃນ',
  incoming: 'ເອກະສານຂາເຂົ້າ',
  outgoing: 'ເອກະສານຂາອອກ',
};
const urgencyNames: Record<DocumentRow['urgency'], string> = {
  normal: 'ປົກກະຕິ',
  urgent: 'ດ່ວນ',
  most_urgent: 'ດ່ວນທີ່ສຸດ',
};
const statusNames: Record<DocumentStatus, string> = {
  draft: 'ຮ່າງ',
  registered: 'ຂຶ້ນບັນຊີແລ້ວ',
  in_review: 'ກຳລັງພິຈາລະນາ',
  signing: 'ກຳລັງລົງລາຍເຊັນ',
  approved: 'ອະນຸມັດແລ້ວ',
  rejected: 'ຖືກປະຕິເສດ',
  sent: 'ສົ່ງແລ້ວ',
  archived: 'ເກັບສຳເນົາແລ້ວ',
};

type Entry = Awaited<ReturnType<typeof listEntries>>[number];

interface BookColumn {
  heading: string;
  width: number;
  /** Restricts the column to the book of one direction. */
  direction?: Direction;
  getValue(entry: Entry, index: number): string | number | null;
}

const bookColumns: BookColumn[] = [
  { heading: 'ລຳດັບ', width: 8, getValue: (_entry, index) => index + 1 },
  { heading: 'ເລກທີ', width: 14, getValue: entry => entry.refNo },
  { heading: 'ວັນທີຂຶ້ນບັນຊີ', width: 14, getValue: entry => entry.registeredDate },
  { heading: 'ມາຈາກ', width: 30, direction: 'incoming', getValue: entry => entry.counterparty },
  { heading: 'ເລກທີຂອງຜູ້ສົ່ງ', width: 16, direction: 'incoming', getValue: entry => entry.senderRefNo },
  { heading: 'ລົງວັນທີ', width: 14, direction: 'incoming', getValue: entry => entry.senderDate },
  { heading: 'ສົ່ງເຖິງ', width: 30, direction: 'outgoing', getValue: entry => entry.counterparty },
  { heading: 'ເນື້ອໃນຫຍໍ້', width: 60, getValue: entry => entry.title },
  { heading: 'ຄວາມຮີບດ່ວນ', width: 14, getValue: entry => urgencyNames[entry.urgency] },
  { heading: 'ໜ່ວຍງານ', width: 30, getValue: entry => entry.unitName },
  { heading: 'ຜູ້ຮັບຜິດຊອບ', width: 24, getValue: entry => entry.ownerName },
  { heading: 'ກຳນົດເວລາ', width: 14, getValue: entry => entry.dueDate },
  { heading: 'ສະຖານະ', width: 18, getValue: entry => statusNames[entry.status] },
];

/** Compares `listedAt`, which is indexed and equals `registeredAt` for a registered document. */
function isInRegisterBook(
  context: MemberContext,
  { direction, startDate, endDate }: RegisterBookQuery,
): SQL | undefined {
  const { timeZone } = context;
  return and(
    canReadDocument(context),
    eq(documents.direction, direction),
    isNotNull(documents.registeredAt),
    sql`${documents.listedAt} >= ${startDate}::date::timestamp at time zone ${timeZone}`,
    sql`${documents.listedAt} < (${endDate}::date + 1)::timestamp at time zone ${timeZone}`,
  );
}

function listEntries(context: MemberContext, query: RegisterBookQuery) {
  return context.database
    .select({
      refNo: documents.refNo,
      registeredDate: sql<string>`to_char(${documents.registeredAt} at time zone ${context.timeZone}, 'YYYY-MM-DD')`,
      counterparty: documents.counterparty,
      senderRefNo: documents.senderRefNo,
      senderDate: documents.senderDate,
      title: documents.title,
      urgency: documents.urgency,
      unitName: units.name,
      ownerName: users.displayName,
      dueDate: documents.dueDate,
      status: documents.status,
    })
    .from(documents)
    .innerJoin(units, eq(units.id, documents.unitId))
    .innerJoin(users, eq(users.id, documents.ownerId))
    .where(isInRegisterBook(context, query))
    .orderBy(documents.listedAt, documents.refNo);
}

/** Throws for a date range that cannot be exported. */
export async function countRegisterEntries(
  context: MemberContext,
  query: RegisterBookQuery,
): Promise<number> {
  if (query.endDate < query.startDate)
    throw new AppError('END_DATE_BEFORE_START', { field: 'endDate' });
  const entryCount = await context.database.$count(documents, isInRegisterBook(context, query));
  if (entryCount > limits.registerBookRowCount)
    throw new AppError('REGISTER_BOOK_TOO_LARGE', { maximum: limits.registerBookRowCount });
  return entryCount;
}

/** Returns an XLSX file of the readable documents that match `query`, in order of registration. */
export async function exportRegisterBook(
  context: MemberContext,
  query: RegisterBookQuery,
): Promise<Uint8Array> {
  await countRegisterEntries(context, query);
  const entries = await listEntries(context, query);
  const columns = bookColumns.filter(
    ({ direction = query.direction }) => direction === query.direction,
  );
  return context.workerPool.run('writeWorkbook', [
    {
      name: sheetNames[query.direction],
      columns: columns.map(({ heading, width }) => ({ heading, width })),
      rows: entries.map((entry, index) => columns.map(column => column.getValue(entry, index))),
    },
  ]);
}
