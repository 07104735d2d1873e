import { sql, type SQL } from 'drizzle-orm';
import { alias } from 'drizzle-orm/pg-core';
import type { Reader } from '../documents/access.ts';
import { documents } from '../documents/tables.ts';
import type { SigningProgress } from './schemas.ts';
import { signers, signRequests } from './tables.ts';

const earlierSigners = alias(signers, 'earlier_signers');

/** Holds for a row of `signers`, joined to its request, whose user can sign now. */
export const isSignerDue = sql<boolean>`(
  ${signRequests.status} = 'open'
  and ${signers.status} = 'pending'
  and (${signRequests.mode} = 'parallel' or not exists (
    select from ${signers} as ${earlierSigners}
    where ${earlierSigners.signRequestId} = ${signers.signRequestId}
      and ${earlierSigners.status} = 'pending'
      and ${earlierSigners.order} < ${signers.order}
  ))
)`;

export function isWaitingForSignature(reader: Reader): SQL {
  return sql`${documents.id} in (
    select ${signRequests.documentId} from ${signers}
    join ${signRequests} on ${signRequests.id} = ${signers.signRequestId}
    where ${signers.userId} = ${reader.userId} and ${isSignerDue}
  )`;
}

const latestProgress = sql`
  select json_build_object(
    'status', ${signRequests.status},
    'signerCount', ${signRequests.signerCount},
    'signedCount', ${signRequests.signedCount}
  )
  from ${signRequests}
  where ${signRequests.documentId} = ${documents.id} and ${signRequests.voidedAt} is null
  order by ${signRequests.round} desc
  limit 1
`;

/**
 * A column for a query on `documents`: the progress of the latest request that still counts.
 * The subquery is nested because Drizzle drops table names at the top level of a selected column.
 */
export const signingProgressColumn = sql<SigningProgress | null>`(${latestProgress})`;
