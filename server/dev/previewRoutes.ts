import type { LocalServer } from './localServer.ts';
import { samplePeople } from './sample/people.ts';

/** Feeds the panel beside the preview's phone frame. */
export function registerPreviewRoutes({ app, senders }: LocalServer): void {
  const options = { config: { isPublic: true } };
  app.get('/dev/logins', options, async () => Object.values(samplePeople));
  app.get('/dev/codes', options, async () => senders.sentCodes.slice(-20).reverse());
}
