import { createAppointment } from '../../src/modules/appointments/changeAppointments.ts';
import { createDocument } from '../../src/modules/documents/createDocument.ts';
import { newDocumentSchema } from '../../src/modules/documents/schemas.ts';
import { forwardDocument } from '../../src/modules/forwarding/forwardDocument.ts';
import { markForwardDone, passForwardOn } from '../../src/modules/forwarding/handleForward.ts';
import { listDocumentForwards } from '../../src/modules/forwarding/listForwards.ts';
import { getOwnRoute, saveRoutingRule } from '../../src/modules/forwarding/routingRules.ts';
import { uploadSampleLetter } from './letterPdf.ts';
import type { SamplePerson } from './people.ts';
import type { SampleMinistry } from './seedMinistry.ts';

const HOUR_MS = 60 * 60 * 1000;

interface SampleForward {
  title: string;
  ageDays: number;
  sender: SamplePerson;
  recipient: SamplePerson;
  instruction: string;
  /** The members who have handled it so far, in order. */
  handlers: SamplePerson[];
}

const sampleForwards: SampleForward[] = [
  {
    title: 'Survey of provincial archives',
    ageDays: 6,
    sender: 'director',
    recipient: 'minister',
    instruction: 'For your information before the cabinet meeting.',
    handlers: ['assistant', 'secretariat', 'minister'],
  },
  {
    title: 'ຄຳແນະນຳການສ້າງແຜນງົບປະມານປີໜ້າ',
    ageDays: 3,
    sender: 'director',
    recipient: 'financeDirector',
    instruction: 'ຂໍໃຫ້ກວດຕົວເລກ ແລະ ໃຫ້ຄຳເຫັນພາຍໃນອາທິດນີ້.',
    handlers: ['assistant', 'secretariat'],
  },
  {
    title: 'Five-year plan: mid-term review',
    ageDays: 2,
    sender: 'director',
    recipient: 'minister',
    instruction: 'Please advise on the proposed review dates.',
    handlers: [],
  },
  {
    title: 'Request for quarterly spending figures',
    ageDays: 1,
    sender: 'cabinetChief',
    recipient: 'budgetOfficer',
    instruction: 'Please prepare the figures and draft a reply.',
    handlers: [],
  },
];

async function seedForward(
  ministry: SampleMinistry,
  { title, ageDays, sender, recipient, instruction, handlers }: SampleForward,
): Promise<void> {
  const { clock, getContext, setClock, userIds } = ministry;
  setClock(-ageDays, '09:30');
  const file = await uploadSampleLetter(getContext('secretariat'), title, 1);
  const { id: documentId } = await createDocument(
    getContext('secretariat'),
    newDocumentSchema.parse({
      direction: 'incoming',
      title,
      counterparty: 'Provincial Planning Office',
      accessUnitIds: [getContext(sender).unitId],
      fileIds: [file.id],
    }),
  );

  clock.advance(HOUR_MS);
  await forwardDocument(getContext(sender), documentId, {
    recipient: { type: 'person', id: userIds[recipient] },
    routeSnapshot: await getOwnRoute(getContext(sender)),
    instruction,
  });
  for (const handler of handlers) {
    clock.advance(HOUR_MS);
    for (const { id, status, stepIndex } of await listDocumentForwards(
      getContext(handler),
      documentId,
    )) {
      const handleForward = status === 'routing' ? passForwardOn : markForwardDone;
      await handleForward(getContext(handler), id, { stepIndex, comment: null });
    }
  }
}

/** Adds the Planning Department's routing rule, forwards at each stage, and an acting deputy. */
export async function seedHierarchy(ministry: SampleMinistry): Promise<void> {
  const { getContext, getDate, setClock, unitIds, userIds } = ministry;
  await saveRoutingRule(getContext('admin'), unitIds.planning, [
    { unitId: unitIds.planningOffice, label: 'office_assistant' },
    { unitId: unitIds.records, label: 'ministry_secretariat' },
  ]);
  for (const sample of sampleForwards) await seedForward(ministry, sample);

  setClock(-1, '16:00');
  await createAppointment(getContext('financeDirector'), {
    principalId: userIds.financeDirector,
    deputyId: userIds.budgetOfficer,
    startDate: getDate(-1),
    endDate: getDate(4),
  });
}
