import type { MemberContext } from '../../context.ts';
import { runInTransaction } from '../../database/transaction.ts';
import {
  formatRefNo,
  getCurrentRegister,
  lockCurrentRegister,
  saveRegister,
  type Register,
} from '../documents/registerNumbers.ts';
import { directionEnum, type Direction } from '../documents/tables.ts';
import type { Numbering, NumberingFields } from './schemas.ts';

function convertToNumbering(register: Register): Numbering {
  return { ...register, nextRefNo: formatRefNo(register.nextNumber, register.suffix) };
}

export async function listNumberings(context: MemberContext): Promise<Numbering[]> {
  const registers = await Promise.all(
    directionEnum.enumValues.map(direction => getCurrentRegister(context, direction)),
  );
  return registers.map(convertToNumbering);
}

/** A lower `nextNumber` cannot cause a duplicate, because registration skips numbers in use. */
export function updateNumbering(
  context: MemberContext,
  direction: Direction,
  fields: NumberingFields,
): Promise<Numbering> {
  return runInTransaction(context, async context => {
    const register = { ...(await lockCurrentRegister(context, direction)), ...fields };
    await saveRegister(context, register);
    return convertToNumbering(register);
  });
}
