import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { approvals } from '../../src/modules/approvals/tables.ts';
import { listItems, requireSuccess } from '../support/client.ts';
import { DAY_MS } from '../support/durations.ts';
import { createTestDocument, createTestOrganisation, getDocument } from '../support/factories.ts';
import { appointDeputy, changeUnit, removeMember } from '../support/hierarchy.ts';
import { startTestServer } from '../support/testServer.ts';

const server = await startTestServer();

const STAFF_NAMES = ['minister', 'director', 'divisionHead', 'member', 'financeMember'];
/** Each test builds `numRuns` organisations. */
const TEST_OPTIONS = { timeout: 180_000 };
const RUN_OPTIONS = { seed: 20270111, numRuns: 12, endOnFailure: true };

const person = fc.constantFrom(...STAFF_NAMES);
const unitIndex = fc.nat(20);
const treeArbitrary = fc.array(
  fc.record({ parentIndex: unitIndex, head: fc.option(person, { freq: 2 }) }),
  { maxLength: 5 },
);

function createChangeArbitrary(type, weight, fields) {
  return { weight, arbitrary: fc.record({ type: fc.constant(type), ...fields }) };
}

const changeArbitrary = fc.oneof(
  createChangeArbitrary('setHead', 4, { unitIndex, head: fc.option(person, { freq: 2 }) }),
  createChangeArbitrary('moveUnit', 2, { unitIndex, parentIndex: unitIndex }),
  createChangeArbitrary('reassign', 2, {
    person,
    unitIndex,
    role: fc.constantFrom('member', 'approver'),
  }),
  createChangeArbitrary('remove', 1, { person, successor: person }),
  createChangeArbitrary('appoint', 3, { person, deputy: person }),
  createChangeArbitrary('advanceDay', 1, {}),
  createChangeArbitrary('approve', 5, { person }),
);

/** Builds a random tree on the test organisation and submits a document from one of its units. */
async function createScenario(tree, submitterName, submitterUnitIndex) {
  server.clock.set('2027-01-20T03:00:00Z');
  const organisation = await createTestOrganisation(server);
  const { admin } = organisation;
  const unitIds = Object.values(organisation.unitIds);
  const getUnitId = index => unitIds[index % unitIds.length];
  for (const [index, { parentIndex, head }] of tree.entries()) {
    const unit = {
      name: `Unit ${index}`,
      parentUnitId: getUnitId(parentIndex),
      headUserId: organisation[head]?.userId ?? null,
    };
    unitIds.push((await requireSuccess(admin.post('/units', unit))).id);
  }

  const submitter = organisation[submitterName];
  await requireSuccess(
    admin.put(`/members/${submitter.userId}`, {
      unitId: getUnitId(submitterUnitIndex),
      role: 'approver',
    }),
  );
  const { id: documentId } = await createTestDocument(submitter);
  await requireSuccess(admin.post(`/documents/${documentId}/register`));
  const submission = await submitter.post(`/documents/${documentId}/submit`);
  return {
    organisation,
    admin,
    submitter,
    documentId,
    getUnitId,
    submission,
    approvalCount: 0,
    hasApprovedLastStep: false,
  };
}

/** Tries the pending step whether or not `approver` may decide it. */
async function attemptApproval(scenario, approver) {
  const { approvalSteps } = await getDocument(scenario.admin, scenario.documentId);
  const step = approvalSteps.find(({ decision }) => decision === 'pending');
  if (!step) return undefined;
  const response = await approver.post(`/approvals/${step.approvalId}/approve`);
  if (response.status === 200) {
    scenario.approvalCount += 1;
    scenario.hasApprovedLastStep = step === approvalSteps.at(-1);
  }
  return response;
}

/** The server may refuse a change, such as a move that would form a cycle. */
function applyChange(scenario, change) {
  const { organisation, admin, getUnitId } = scenario;
  const member = organisation[change.person];
  const unitId = getUnitId(change.unitIndex);
  switch (change.type) {
    case 'setHead':
      return changeUnit(organisation, unitId, {
        headUserId: organisation[change.head]?.userId ?? null,
      });
    case 'moveUnit':
      return changeUnit(organisation, unitId, { parentUnitId: getUnitId(change.parentIndex) });
    case 'reassign':
      return admin.put(`/members/${member.userId}`, { unitId, role: change.role });
    case 'remove':
      return removeMember(organisation, member, organisation[change.successor]);
    case 'appoint':
      return appointDeputy(member, organisation[change.deputy], '2027-01-20', '2027-01-21');
    case 'advanceDay':
      return server.clock.advance(DAY_MS);
    case 'approve':
      return attemptApproval(scenario, member);
  }
}

/** Calls `checkInvariant(scenario, document)` after the submission and after each random change. */
function assertInvariant(checkInvariant) {
  const changesArbitrary = fc.array(changeArbitrary, { minLength: 8, maxLength: 14 });
  const property = fc.asyncProperty(
    treeArbitrary,
    person,
    unitIndex,
    changesArbitrary,
    async (tree, submitterName, submitterUnitIndex, changes) => {
      const scenario = await createScenario(tree, submitterName, submitterUnitIndex);
      if (scenario.submission.status !== 200)
        return void expect(scenario.submission.body.code).toBe('APPROVAL_CHAIN_EMPTY');
      for (const change of changes) {
        const response = await applyChange(scenario, change);
        expect(response?.status ?? 200).toBeLessThan(500);
        await checkInvariant(scenario, await getDocument(scenario.admin, scenario.documentId));
      }
    },
  );
  return fc.assert(property, RUN_OPTIONS);
}

/** Walks up from the unit at which the pending step opened, independently of the server's chain. */
async function findExpectedApproverId({ admin, submitter }, approvalSteps) {
  const { approvalId } = approvalSteps.find(step => step.decision === 'pending');
  const [approval] = await server.database
    .select()
    .from(approvals)
    .where(eq(approvals.id, approvalId));
  const units = await requireSuccess(admin.get('/units'));
  const approvedSteps = approvalSteps.filter(step => step.decision === 'approved');
  const excludedIds = [
    submitter.userId,
    ...approvedSteps.map(step => (step.actingFor ?? step.approver).id),
  ];
  let unit = units.find(({ id }) => id === approval.unitId);
  while (unit && (!unit.head || excludedIds.includes(unit.head.id)))
    unit = units.find(({ id }) => id === unit.parentUnitId);
  return unit?.head.id;
}

it('always has a next approver, or a visible reason why not', TEST_OPTIONS, () =>
  assertInvariant(async (scenario, { status, approvalSteps }) => {
    if (status !== 'in_review') return;
    const { organisation, admin, documentId } = scenario;
    const { approver } = approvalSteps.find(step => step.decision === 'pending');
    expect(approver?.id).toBe(await findExpectedApproverId(scenario, approvalSteps));

    if (approver) {
      const head = STAFF_NAMES.map(name => organisation[name]).find(
        ({ userId }) => userId === approver.id,
      );
      expect(await listItems(head, '/approvals')).toMatchObject([{ document: { id: documentId } }]);
    } else {
      expect(await listItems(admin, '/documents?task=assign_approver')).toMatchObject([
        { id: documentId },
      ]);
    }
  }),
);

it('never lets the submitter approve', TEST_OPTIONS, () =>
  assertInvariant(async scenario => {
    expect((await attemptApproval(scenario, scenario.submitter))?.status).not.toBe(200);
  }),
);

it('never approves a step or a document automatically', TEST_OPTIONS, () =>
  assertInvariant(async ({ approvalCount, hasApprovedLastStep }, { status, approvalSteps }) => {
    expect(approvalSteps.filter(step => step.decision === 'approved')).toHaveLength(approvalCount);
    expect(status).toBe(hasApprovedLastStep ? 'approved' : 'in_review');
  }),
);
