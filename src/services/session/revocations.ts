import type { KeyValueStorage } from '../../device/types';
import { hasErrorCode } from '../../errors';
import { createApiClient } from '../api/apiClient';
import { createStoredValue } from '../storedValue';

interface Revocation {
  serverUrl: string;
  token: string;
}

/** Tokens of sessions that ended on the phone, kept only until the server has revoked them. */
export interface Revocations {
  add(revocation: Revocation): Promise<void>;
  sendAll(): Promise<void>;
}

export function createRevocations(secureStorage: KeyValueStorage): Revocations {
  const storedRevocations = createStoredValue<Revocation[]>(secureStorage, 'revocations');
  const listRevocations = async (): Promise<Revocation[]> =>
    (await storedRevocations.read().catch(() => null)) ?? [];

  async function sendRevocation(revocation: Revocation): Promise<void> {
    const isRevoked = await createApiClient(revocation)
      .POST('/auth/sign-out')
      .then(
        () => true,
        error => hasErrorCode(error, 'UNAUTHENTICATED'),
      );
    if (isRevoked)
      await storedRevocations.write(
        (await listRevocations()).filter(({ token }) => token !== revocation.token),
      );
  }

  return {
    add: async revocation => storedRevocations.write([...(await listRevocations()), revocation]),
    async sendAll() {
      for (const revocation of await listRevocations())
        await sendRevocation(revocation).catch(() => {});
    },
  };
}
