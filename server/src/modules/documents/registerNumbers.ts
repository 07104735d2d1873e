import { and, desc, eq, ne } from 'drizzle-orm';
import type { MemberContext } from '../../context.ts';
import { acquireTransactionLock } from '../../database/queries.ts';
import { AppError } from '../../errors.ts';
import { createSearchKey } from '../../text/searchKey.ts';
import { documents, registers, type Direction, type DocumentRow } from './tables.ts';

export type Register = typeof registers.$inferSelect;

const NUMBER_WIDTH = 4;
const defaultSuffixes: Record<Direction, string> = {
  internal: 'ພນ',
  incoming: 'ຂຂ',
  outgoing: 'ຂອ',
};

/** Maps the spellings of one number, such as `0073/ຫກ` and `໗໓ / ຫກ.`, to the same key. */
export function createRefNoKey(refNo: string): string {
  return createSearchKey(refNo)
    .replace(/\s|\.$/g, '')
    .replace(/^0+(?=\d)/, '');
}

export function formatRefNo(number: number, suffix: string): string {
  const digits = String(number).padStart(NUMBER_WIDTH, '0');
  return suffix ? `${digits}/${suffix}` : digits;
}

/** Returns this year's register. A new year starts at 1 and keeps the previous suffix. */
export async function getCurrentRegister(
  { database, orgId, today }: MemberContext,
  direction: Direction,
): Promise<Register> {
  const year = Number(today.slice(0, 4));
  const rows = await database
    .select()
    .from(registers)
    .where(and(eq(registers.orgId, orgId), eq(registers.direction, direction)))
    .orderBy(desc(registers.year));
  const suffix = rows[0]?.suffix ?? defaultSuffixes[direction];
  return rows.find(row => row.year === year) ?? { orgId, direction, year, suffix, nextNumber: 1 };
}

/** Like `getCurrentRegister`, and blocks other numbering in that direction until the commit. */
export async function lockCurrentRegister(
  context: MemberContext,
  direction: Direction,
): Promise<Register> {
  await acquireTransactionLock(context.database, `register:${context.orgId}:${direction}`);
  return getCurrentRegister(context, direction);
}

export async function saveRegister({ database }: MemberContext, register: Register): Promise<void> {
  await database
    .insert(registers)
    .values(register)
    .onConflictDoUpdate({
      target: [registers.orgId, registers.direction, registers.year],
      set: register,
    });
}

async function isRefNoTaken(
  { database }: MemberContext,
  document: DocumentRow,
  year: number,
  refNo: string,
): Promise<boolean> {
  const matchCount = await database.$count(
    documents,
    and(
      eq(documents.orgId, document.orgId),
      eq(documents.direction, document.direction),
      eq(documents.registerYear, year),
      eq(documents.refNoKey, createRefNoKey(refNo)),
      ne(documents.id, document.id),
    ),
  );
  return matchCount > 0;
}

/**
 * Reserves `typedRefNo` or, if it is null, the next free number. The counter advances in the
 * caller's transaction, so a rollback leaves no gap.
 */
export async function reserveRefNo(
  context: MemberContext,
  document: DocumentRow,
  typedRefNo: string | null,
): Promise<{ refNo: string; refNoKey: string; registerYear: number }> {
  const register = await lockCurrentRegister(context, document.direction);
  const registerYear = document.registerYear ?? register.year;

  if (typedRefNo) {
    if (await isRefNoTaken(context, document, registerYear, typedRefNo)) {
      throw new AppError('REF_NO_TAKEN', { field: 'refNo', refNo: typedRefNo });
    }
    return { refNo: typedRefNo, refNoKey: createRefNoKey(typedRefNo), registerYear };
  }

  let number = register.nextNumber;
  while (await isRefNoTaken(context, document, registerYear, formatRefNo(number, register.suffix)))
    number += 1;
  await saveRegister(context, { ...register, nextNumber: number + 1 });
  const refNo = formatRefNo(number, register.suffix);
  return { refNo, refNoKey: createRefNoKey(refNo), registerYear };
}
