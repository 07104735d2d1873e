import { randomInt, randomUUID } from 'node:crypto';
import { and, desc, eq, gt, type SQL } from 'drizzle-orm';
import type { AppContext } from '../../context.ts';
import { acquireTransactionLock } from '../../database/queries.ts';
import { runInTransaction } from '../../database/transaction.ts';
import { AppError } from '../../errors.ts';
import type { Language } from '../../schemas.ts';
import { codeMessages } from './codeMessages.ts';
import { hashCode } from './credentials.ts';
import { parseRecipient, type Recipient } from './recipient.ts';
import type { CodeRequest } from './schemas.ts';
import { signInCodes } from './tables.ts';

interface RequestLimit {
  requestCount: number;
  windowMinutes: number;
}

const MINUTE_MS = 60_000;
const CODE_LIFETIME_MS = 10 * MINUTE_MS;
const RECIPIENT_LIMITS: RequestLimit[] = [
  { requestCount: 5, windowMinutes: 15 },
  { requestCount: 20, windowMinutes: 24 * 60 },
];
/** Loose, because a whole ministry shares one address. */
const IP_ADDRESS_LIMIT: RequestLimit = { requestCount: 1000, windowMinutes: 15 };

async function enforceLimit(
  { database, clock }: AppContext,
  scope: SQL,
  limit: RequestLimit,
): Promise<void> {
  const windowStart = clock.now().getTime() - limit.windowMinutes * MINUTE_MS;
  const [blockingRequest] = await database
    .select({ createdAt: signInCodes.createdAt })
    .from(signInCodes)
    .where(and(scope, gt(signInCodes.createdAt, new Date(windowStart))))
    .orderBy(desc(signInCodes.createdAt))
    .offset(limit.requestCount - 1)
    .limit(1);
  if (blockingRequest) {
    throw new AppError('RATE_LIMITED', {
      seconds: Math.ceil((blockingRequest.createdAt.getTime() - windowStart) / 1000),
    });
  }
}

async function deliverCode(
  context: AppContext,
  recipient: Recipient,
  language: Language,
  code: string,
): Promise<void> {
  const { subject, formatText } = codeMessages[language];
  if (recipient.channel === 'email')
    await context.mailer.send(recipient.address, subject, formatText(code));
  else await context.smsSender?.send(recipient.address, formatText(code));
}

/** Sends a one-time code. It does not read the users table, so its answer reveals no account. */
export async function requestCode(
  context: AppContext,
  input: CodeRequest,
  ipAddress: string,
): Promise<{ id: string }> {
  const recipient = parseRecipient(input);
  if (recipient.channel === 'phone' && !context.smsSender)
    throw new AppError('SMS_UNAVAILABLE', { field: 'phone' });
  const id = randomUUID();
  const code = randomInt(1_000_000).toString().padStart(6, '0');

  await runInTransaction(context, async context => {
    await acquireTransactionLock(context.database, `sign-in:${recipient.address}`);
    for (const limit of RECIPIENT_LIMITS)
      await enforceLimit(context, eq(signInCodes.address, recipient.address), limit);
    await enforceLimit(context, eq(signInCodes.ipAddress, ipAddress), IP_ADDRESS_LIMIT);

    const createdAt = context.clock.now();
    await context.database.insert(signInCodes).values({
      id,
      ...recipient,
      ipAddress,
      codeHash: hashCode(context.secret, id, code),
      createdAt,
      expiresAt: new Date(createdAt.getTime() + CODE_LIFETIME_MS),
    });
  });

  try {
    await deliverCode(context, recipient, input.language, code);
  } catch (error) {
    context.log.error({ err: error, channel: recipient.channel }, 'sign-in code delivery failed');
    // An undelivered code must not count against the recipient's limit.
    await context.database.delete(signInCodes).where(eq(signInCodes.id, id));
    throw new AppError('CODE_DELIVERY_FAILED');
  }
  return { id };
}
