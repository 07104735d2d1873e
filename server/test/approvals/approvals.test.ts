import { beforeEach, describe, expect, it } from 'vitest';
import { requireSuccess } from '../support/client.ts';
import {
  createApprovedDocument,
  createSubmittedDocument,
  createTestDocument,
  createTestOrganisation,
  decideDocument,
  getDocument,
  getPendingApprovalId,
  listAuditActions,
} from '../support/factories.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();
let organisation, member, divisionHead;

beforeEach(async () => {
  organisation = await createTestOrganisation(server);
  ({ member, divisionHead } = organisation);
});

async function submitDocument() {
  const { id } = await createSubmittedDocument(organisation);
  return { id, stepPath: `/approvals/${await getPendingApprovalId(member, id)}` };
}

describe('the chain', () => {
  it.each([
    ['member', ['Division head', 'Director', 'Minister']],
    ['divisionHead', ['Director', 'Minister']],
    ['financeMember', ['Minister']],
    ['minister', []],
  ])('of %s is %j', async (submitter, expectedNames) => {
    const steps = await requireSuccess(organisation[submitter].get('/approval-chain'));

    expect(steps.map(step => step.approver.displayName)).toEqual(expectedNames);
  });

  it('refuses a submission with nobody to approve it', async () => {
    const { id } = await createTestDocument(organisation.minister);
    await organisation.secretariat.post(`/documents/${id}/register`);

    expect((await organisation.minister.post(`/documents/${id}/submit`)).body.code).toBe(
      'APPROVAL_CHAIN_EMPTY',
    );
  });

  it('shows decided, pending and upcoming steps', async () => {
    const { id } = await submitDocument();

    await decideDocument(divisionHead, id);

    expect((await getDocument(member, id)).approvalSteps.map(step => step.decision)).toEqual([
      'approved',
      'pending',
      'upcoming',
    ]);
  });
});

describe('decisions', () => {
  it('completes the document at the last approval', async () => {
    const { id } = await createApprovedDocument(organisation);

    expect(await getDocument(member, id)).toMatchObject({ status: 'approved', isOpen: false });
  });

  it('moves an item from the waiting list to the decided list', async () => {
    const { id } = await submitDocument();

    await decideDocument(divisionHead, id);

    expect((await divisionHead.get('/approvals')).body.items).toEqual([]);
    expect((await divisionHead.get('/approvals?view=decided')).body.items).toMatchObject([
      { document: { id }, decision: 'approved' },
    ]);
  });

  it('requires a comment to reject', async () => {
    const { stepPath } = await submitDocument();

    expect((await divisionHead.post(`${stepPath}/reject`, { comment: ' ' })).body.code).toBe(
      'FIELD_REQUIRED',
    );
  });

  it.each(['member', 'admin'])('does not let the %s decide', async name => {
    const { stepPath } = await submitDocument();

    expect((await organisation[name].post(`${stepPath}/approve`)).status).toBe(403);
  });

  it('accepts one of two concurrent decisions', async () => {
    const { stepPath } = await submitDocument();

    const responses = await Promise.all([
      divisionHead.post(`${stepPath}/approve`),
      divisionHead.post(`${stepPath}/reject`, { comment: 'No' }),
    ]);

    expect(responses.map(response => response.status).sort()).toEqual([200, 409]);
  });

  it('does not apply a decision on a withdrawn step to the next round', async () => {
    const { id, stepPath } = await submitDocument();
    await member.post(`/documents/${id}/withdraw`);
    await member.post(`/documents/${id}/submit`);

    expect((await divisionHead.post(`${stepPath}/approve`)).body.code).toBe('APPROVAL_WITHDRAWN');
  });
});

describe('after submission', () => {
  it('freezes the document', async () => {
    const { id } = await submitDocument();

    const response = await member.put(`/documents/${id}`, {
      direction: 'internal',
      title: 'Changed',
      revision: 1,
    });

    expect(response.body.code).toBe('DOCUMENT_STATUS_CONFLICT');
  });

  it('keeps the history when a rejected document is revised and resubmitted', async () => {
    const { id } = await submitDocument();
    await decideDocument(divisionHead, id, 'reject');

    await member.post(`/documents/${id}/revise`);
    await member.post(`/documents/${id}/submit`);

    expect((await listAuditActions(member, id)).slice(2)).toEqual([
      'submitted',
      'rejected',
      'revised',
      'submitted',
    ]);
  });

  it('removes an archived document from the inbox', async () => {
    const { id } = await submitDocument();

    await organisation.admin.post(`/documents/${id}/archive`);

    expect((await divisionHead.get('/approvals')).body.items).toEqual([]);
  });

  it('offers no action on an archived document', async () => {
    const { id } = await submitDocument();

    await organisation.admin.post(`/documents/${id}/archive`);

    expect((await getDocument(organisation.admin, id)).actions).toEqual([]);
  });

  it.each([
    ['outgoing', 200],
    ['internal', 403],
  ])(
    'answers a request to mark an approved %s document sent with %i',
    async (direction, expectedStatus) => {
      const { id } = await createApprovedDocument(organisation, { direction });

      expect((await organisation.secretariat.post(`/documents/${id}/mark-sent`)).status).toBe(
        expectedStatus,
      );
    },
  );
});
