import { parseArgs } from 'node:util';
import { IANAZone } from 'luxon';
import { z } from 'zod';
import { systemClock } from '../clock.ts';
import { databaseConfigSchema, parseConfig } from '../config.ts';
import { openMigratedDatabase } from '../database/migrate.ts';
import { parseRecipient } from '../modules/accounts/recipient.ts';
import {
  createOrganisation,
  DEFAULT_TIME_ZONE,
} from '../modules/organisations/createOrganisation.ts';
import { runCommand } from '../runCommand.ts';
import { nameSchema } from '../schemas.ts';

const USAGE =
  'Usage: create:organisation -- --name <name> --admin <email or phone> --admin-name <name> [--time-zone <IANA zone>]';

const optionsSchema = z.object({
  name: nameSchema,
  admin: nameSchema,
  'admin-name': nameSchema,
  'time-zone': z.string().refine(zone => IANAZone.isValidZone(zone), 'is not an IANA time zone'),
});

await runCommand(async () => {
  const { values } = parseArgs({
    options: {
      name: { type: 'string' },
      admin: { type: 'string' },
      'admin-name': { type: 'string' },
      'time-zone': { type: 'string', default: DEFAULT_TIME_ZONE },
    },
  });
  const { data: options, error } = optionsSchema.safeParse(values);
  if (error) throw new Error(`${z.prettifyError(error)}\n${USAGE}`);
  const admin = parseRecipient(
    options.admin.includes('@') ? { email: options.admin } : { phone: options.admin },
  );

  const database = await openMigratedDatabase(
    parseConfig(databaseConfigSchema, process.env).DATABASE_URL,
  );
  const organisation = await createOrganisation(
    { database, clock: systemClock },
    { name: options.name, timeZone: options['time-zone'], admin, adminName: options['admin-name'] },
  );
  await database.$client.end();
  console.log(
    `Created "${options.name}" with id ${organisation.orgId} and join code ${organisation.joinCode}.`,
  );
  console.log(`Its admin signs in as ${admin.address}.`);
});
