export const PARKING_TITLE = 'Sample Parking Rules';

export function createLawFile(name = 'parking.txt', text = undefined) {
  const parkingText = [
    'Article 1. Purpose',
    'These sample rules govern parking in the yard of the office.',
    'Article 2. Bicycles',
    'Bicycles shall be parked in the rack behind the canteen.',
    'Article 4. Visitors',
    'A visitor shall leave the car at the main gate and collect a badge.',
  ].join('\r\n');
  return { name, mimeType: 'text/plain', buffer: Buffer.from(text ?? parkingText) };
}

export async function askQuestion(phone, question) {
  await phone.fill(phone.t('laws.ask.placeholder'), question);
  await phone.press(phone.t('laws.ask.send'));
}

export async function fillLawDetails(phone) {
  const { t } = phone;
  await phone.fill(t('laws.import.lawTitle'), PARKING_TITLE);
  await phone.fill(t('laws.import.lawNo'), '04/SAMPLE');
  await phone.openField(t('laws.import.effectiveDate'));
  await phone.press(t('common.done'));
}
