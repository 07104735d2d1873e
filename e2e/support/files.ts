import sharp from 'sharp';

/** A JPEG of a page with ruled lines, in the form that `pickFiles` takes. */
export async function createPhoto(name = 'page.jpg') {
  const lines = Array.from(
    { length: 12 },
    (_, index) => `<rect x="80" y="${120 + index * 60}" width="640" height="14" fill="gray"/>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="1130"><rect width="100%" height="100%" fill="white"/>${lines.join('')}</svg>`;
  return { name, mimeType: 'image/jpeg', buffer: await sharp(Buffer.from(svg)).jpeg().toBuffer() };
}
