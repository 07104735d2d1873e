import { createTemporaryDatabase, dropDatabase } from '../../dev/databases.ts';
import { openMigratedDatabase } from '../../src/database/migrate.ts';

/** Migrates one template database, which each test file then copies. */
export default async function createTemplateDatabase(project) {
  const templateUrl = await createTemporaryDatabase();
  const database = await openMigratedDatabase(templateUrl);
  await database.$client.end();
  project.provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
