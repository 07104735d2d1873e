import fc from 'fast-check';
import { expect, it } from 'vitest';
import { selectChainSteps } from '../../src/modules/approvals/buildApprovalChain.ts';

const userId = fc.constantFrom('a', 'b', 'c', 'd');

it('lists each head other than the submitter once, lowest unit first', () => {
  fc.assert(
    fc.property(fc.array(fc.option(userId), { maxLength: 20 }), userId, (headIds, submitterId) => {
      const ancestors = headIds.map((id, index) => ({
        unitId: String(index),
        unitName: '',
        head: id && { id, displayName: id },
      }));

      const chainIds = selectChainSteps(ancestors, [submitterId]).map(step => step.head.id);

      expect(chainIds).toEqual(
        [...new Set(headIds)].filter(id => id !== null && id !== submitterId),
      );
    }),
    { seed: 1 },
  );
});
