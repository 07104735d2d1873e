import { createReadStream } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { uploadFile } from '../../src/modules/files/uploadFile.ts';
import {
  importNationalLibrary,
  readManifest,
} from '../../src/modules/laws/importNationalLibrary.ts';
import { importLaw } from '../../src/modules/laws/manageLaws.ts';
import type { SampleMinistry } from './seedMinistry.ts';

export function getSampleLawPath(name: string): string {
  return fileURLToPath(new URL(`./laws/${name}`, import.meta.url));
}

/** Two regulations in the national library, and one that only the sample ministry can read. */
export async function seedLaws(ministry: SampleMinistry): Promise<void> {
  ministry.setClock(-30, '09:00');
  const admin = ministry.getContext('admin');
  await importNationalLibrary(admin, await readManifest(getSampleLawPath('manifest.json')));

  const file = await uploadFile(
    admin,
    'travel.en.csv',
    createReadStream(getSampleLawPath('travel.en.csv')),
  );
  await importLaw(admin, {
    fileId: file.id,
    lawTitle: 'Sample Travel Rules',
    lawNo: '03/SAMPLE',
    effectiveDate: '2026-06-15',
  });
}
