// Draws the launcher icons and launch images of both platforms from the brand mark.
import { mkdir, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import sharp from 'sharp';
import { brandMark } from '../src/theme/brandMark';
import { colors } from '../src/theme/index';

const ANDROID_RESOURCES = 'android/app/src/main/res';
const IOS_ASSETS = 'ios/ChampaOffice/Images.xcassets';
const androidDensities = { mdpi: 1, hdpi: 1.5, xhdpi: 2, xxhdpi: 3, xxxhdpi: 4 };

/** `cornerRadius` is that of the indigo background, in hundredths of the side. Null omits it. */
function drawMark(markScale: number, cornerRadius: number | null): string {
  const drawPetals = (path: string, fill: string) =>
    brandMark.petalAngles
      .map(angle => `<path d="${path}" fill="${fill}" transform="rotate(${angle} 50 50)"/>`)
      .join('');
  const background =
    cornerRadius === null
      ? ''
      : `<rect width="100" height="100" rx="${cornerRadius}" fill="${colors.primary}"/>`;
  const mark =
    drawPetals(brandMark.petalPath, colors.surface) + drawPetals(brandMark.centrePath, colors.gold);
  const transform = `translate(50 50) scale(${markScale}) translate(-50 -50)`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100">${background}<g transform="${transform}">${mark}</g></svg>\n`;
}

async function writePng(path: string, svg: string, side: number, isOpaque = false): Promise<void> {
  await mkdir(dirname(path), { recursive: true });
  const image = sharp(Buffer.from(svg), { density: 1000 }).resize(side);
  await (isOpaque ? image.removeAlpha() : image).toFile(path);
}

await writeFile('assets/icon.svg', drawMark(0.72, 24));
for (const [density, scale] of Object.entries(androidDensities)) {
  const directory = `${ANDROID_RESOURCES}/mipmap-${density}`;
  await writePng(`${directory}/ic_launcher.png`, drawMark(0.72, 20), 48 * scale);
  await writePng(`${directory}/ic_launcher_round.png`, drawMark(0.68, 50), 48 * scale);
  await writePng(`${directory}/ic_launcher_foreground.png`, drawMark(0.5, null), 108 * scale);
  await writePng(
    `${ANDROID_RESOURCES}/drawable-${density}/launch_mark.png`,
    drawMark(1, null),
    96 * scale,
  );
}
// The App Store refuses an icon with an alpha channel.
await writePng(`${IOS_ASSETS}/AppIcon.appiconset/icon.png`, drawMark(0.72, 0), 1024, true);
await writePng(`${IOS_ASSETS}/LaunchMark.imageset/mark.png`, drawMark(1, null), 96 * 3);
