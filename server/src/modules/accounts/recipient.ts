import { parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { z } from 'zod';
import { AppError } from '../../errors.ts';
import { toAsciiDigits } from '../../text/searchKey.ts';

export interface Recipient {
  channel: 'phone' | 'email';
  /** An E.164 number or a lower-case email address. */
  address: string;
}

/** Maps every spelling of a phone number or email address to the one that identifies its account. */
export function parseRecipient({ phone, email }: { phone?: string; email?: string }): Recipient {
  if (phone !== undefined) {
    const phoneNumber = parsePhoneNumberFromString(toAsciiDigits(phone), 'LA');
    if (!phoneNumber?.isValid()) throw new AppError('PHONE_INVALID', { field: 'phone' });
    return { channel: 'phone', address: phoneNumber.number };
  }
  const address = z.email().safeParse(email?.trim().toLowerCase()).data;
  if (!address) throw new AppError('EMAIL_INVALID', { field: 'email' });
  return { channel: 'email', address };
}
