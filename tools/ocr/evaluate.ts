// Reads each NAME.jpg with the app's pipeline, writes NAME.txt and prints the character error rate.
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';
import { createTextReader } from '../../src/services/ocr/textReader';
import { countErrors, formatErrorRate, type ErrorCount } from './errorRate';
import { createModelLoader, readPixels } from './nodeDevice';

async function evaluateDirectory(inputDirectory: string, outputDirectory: string): Promise<void> {
  const imageNames = readdirSync(inputDirectory).filter(name => name.endsWith('.jpg'));
  if (imageNames.length === 0) throw new Error(`${inputDirectory} holds no .jpg file`);
  if (resolve(inputDirectory) === resolve(outputDirectory))
    throw new Error(`The output would overwrite the expected text in ${inputDirectory}`);

  mkdirSync(outputDirectory, { recursive: true });
  const reader = createTextReader({ images: { readPixels }, loadModel: createModelLoader() });
  const counts: ErrorCount[] = [];
  for (const imageName of imageNames.sort()) {
    const textName = `${basename(imageName, '.jpg')}.txt`;
    const text = await reader.readText(join(inputDirectory, imageName));
    writeFileSync(join(outputDirectory, textName), `${text}\n`);

    const expectedPath = join(inputDirectory, textName);
    const count = existsSync(expectedPath) && countErrors(readFileSync(expectedPath, 'utf8'), text);
    if (count) counts.push(count);
    console.log(`${imageName}: ${count ? formatErrorRate([count]) : `no ${textName} to compare`}`);
  }
  if (counts.length > 0) console.log(`Character error rate: ${formatErrorRate(counts)}`);
}

const [inputDirectory, outputDirectory] = process.argv.slice(2);
if (!inputDirectory || !outputDirectory) {
  console.error('Usage: npm run evaluate:ocr -- <input directory> <output directory>');
  process.exit(2);
}
void evaluateDirectory(inputDirectory, outputDirectory);
