import { createDocument } from '../../src/modules/documents/createDocument.ts';
import { newDocumentSchema } from '../../src/modules/documents/schemas.ts';
import { requestSignatures } from '../../src/modules/signatures/requestSignatures.ts';
import { saveSignature } from '../../src/modules/signatures/savedSignature.ts';
import { signDocument } from '../../src/modules/signatures/signDocument.ts';
import { getOpenSignRequest } from '../../src/modules/signatures/signRequestQueries.ts';
import { uploadSampleLetter } from './letterPdf.ts';
import type { SamplePerson } from './people.ts';
import type { SampleMinistry } from './seedMinistry.ts';
import { createSampleStrokes } from './signatureStrokes.ts';

/** The first signer of each letter has signed it. */
const sampleLetters: {
  title: string;
  ageDays: number;
  signers: [SamplePerson, ...SamplePerson[]];
}[] = [
  { title: 'ໜັງສືຂອບໃຈ ເຖິງຄູ່ຮ່ວມພັດທະນາ', ageDays: 3, signers: ['minister'] },
  {
    title: 'Joint instruction on budget reporting',
    ageDays: 1,
    signers: ['financeDirector', 'cabinetChief', 'minister'],
  },
];

export async function seedSignatures(ministry: SampleMinistry): Promise<void> {
  for (const { title, ageDays, signers } of sampleLetters) {
    ministry.setClock(-ageDays, '09:05');
    const owner = ministry.getContext('secretariat');
    const fileIds = [(await uploadSampleLetter(owner, title, 2)).id];
    const { id } = await createDocument(
      owner,
      newDocumentSchema.parse({
        direction: 'outgoing',
        title,
        counterparty: 'Provincial Finance Office',
        isVisibleToAllUnits: true,
        fileIds,
      }),
    );
    await requestSignatures(owner, id, {
      fileIds,
      mode: 'sequential',
      signerIds: signers.map(signer => ministry.userIds[signer]),
    });

    ministry.setClock(-ageDays, '10:42');
    await signDocument(ministry.getContext(signers[0]), (await getOpenSignRequest(owner, id)).id, {
      strokes: createSampleStrokes(3 + signers.length),
      placement: { pageNumber: 2, x: 0.58, y: 0.76, width: 0.36, height: 0.127 },
      savesDrawing: true,
    });
  }
  await saveSignature(ministry.getContext('cabinetChief'), createSampleStrokes(5));
}
