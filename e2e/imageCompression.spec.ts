import sharp from 'sharp';
import { expect, test } from './support/fixtures';

test('a large image chosen through Files is uploaded as a smaller JPEG', async ({ openPhone }) => {
  const noise = { type: 'gaussian', mean: 128, sigma: 10 } as const;
  const buffer = await sharp({
    create: { width: 3000, height: 500, channels: 3, background: 'white', noise },
  })
    .png()
    .toBuffer();
  const member = await openPhone('member');
  await member.press('New document');
  const upload = member.page.waitForResponse(response => response.url().includes('/files?name='));

  await member.pickFiles('Files', { name: 'plan.png', mimeType: 'image/png', buffer });

  const storedFile = await (await upload).json();
  expect(storedFile).toMatchObject({ name: 'plan.jpg', mime: 'image/jpeg' });
  expect(storedFile.sizeBytes).toBeLessThan(buffer.length / 2);
});
