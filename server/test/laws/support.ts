import { readFileSync } from 'node:fs';
import { getSampleLawPath } from '../../dev/sample/seedLaws.ts';
import { listItems, requireSuccess } from '../support/client.ts';

export const recordsText = readFileSync(getSampleLawPath('records.en.txt'), 'utf8');
export const leaveText = readFileSync(getSampleLawPath('leave.lo.txt'), 'utf8');
export const parkingText =
  'Article 1. Parking\nBicycles are parked behind the canteen.\nArticle 2. Visitors\nVisitors wear a badge.';

export async function sendLaw(admin, text, fields = {}) {
  const file = await requireSuccess(admin.upload('law.txt', text));
  return admin.post('/laws', {
    fileId: file.id,
    lawTitle: 'Parking Rules',
    lawNo: '07/TEST',
    effectiveDate: '2026-01-01',
    ...fields,
  });
}

export function createTestLaw(admin, text = parkingText, fields = {}) {
  return requireSuccess(sendLaw(admin, text, fields));
}

export function askQuestion(user, question, orgId = undefined) {
  return requireSuccess(
    user.root.post(`/laws/answers${orgId ? `?orgId=${orgId}` : ''}`, { question }),
  );
}

/** Answers every question with the ids in `articleIds`. */
export function createFakeLawSearch() {
  const fake = {
    articleIds: [],
    indexLaw: async () => {},
    findArticleIds: async () => fake.articleIds,
  };
  return fake;
}

export function listLaws(user, query = '') {
  return listItems(user.root, `/laws?${query}`);
}
