import { randomUUID } from 'node:crypto';
import { stringify } from 'node:querystring';
import { sql } from 'drizzle-orm';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { seedSampleData } from '../dev/sample/seedSampleData.ts';
import { createSession } from '../src/modules/accounts/verifyCode.ts';
import { connectSocket, createClient } from './support/client.ts';
import { fillPath, openApiDocument, openApiRoutes } from './support/openApiRoutes.ts';
import { createArbitrary } from './support/schemaArbitrary.ts';
import { startTestServer } from './support/testServer.ts';

const SEED = 2027;
const REQUESTS_PER_ROUTE = 40;

const server = await startTestServer();
await seedSampleData(server);

async function selectIds(query) {
  return (await server.database.execute(sql.raw(query))).rows.map(row => row.id);
}

const [orgId] = await selectIds('select id from organisations');
const callerIds = await selectIds(
  `select id from users where email in ('admin@example.la', 'director@example.la') order by email`,
);
const tableNames = await selectIds(
  `select table_name as id from information_schema.columns where table_schema = 'public' and column_name = 'id' and data_type = 'uuid' order by 1`,
);
const idsByTable = new Map(
  await Promise.all(
    tableNames.map(async name => [
      name,
      await selectIds(`select id from ${name} order by ctid desc limit 12`),
    ]),
  ),
);
const bodyIds = [
  randomUUID(),
  ...['users', 'units', 'rooms', 'files'].flatMap(name => idsByTable.get(name)?.slice(0, 6) ?? []),
];

/** Real ids for a path parameter, such as those of `documents` for `documentId`. */
function listPathIds(parameterName) {
  const noun = parameterName
    .replace(/Id$/, '')
    .replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
  const tables = tableNames.filter(name => name.endsWith(`${noun}s`));
  return [randomUUID(), ...tables.flatMap(name => idsByTable.get(name))];
}

function createRequestArbitrary({ path, operation }) {
  const createParameters = location =>
    Object.fromEntries(
      (operation.parameters ?? [])
        .filter(parameter => parameter.in === location)
        .map(({ name, schema }) => [
          name,
          createArbitrary(schema, location === 'path' ? listPathIds(name) : bodyIds),
        ]),
    );
  const requiredKeys = (operation.parameters ?? [])
    .filter(parameter => parameter.in === 'query' && parameter.required)
    .map(({ name }) => name);
  const bodySchema = operation.requestBody?.content['application/json']?.schema;
  const toText = value => String(value).toWellFormed();
  const mapValues = (values, convert) =>
    Object.fromEntries(Object.entries(values).map(([name, value]) => [name, convert(value)]));

  return fc
    .tuple(
      fc.record(createParameters('path')),
      fc.record(createParameters('query'), { requiredKeys }),
      bodySchema ? createArbitrary(bodySchema, bodyIds) : fc.constant(undefined),
    )
    .map(([pathValues, query, body]) => ({
      url: `${fillPath(path, { ...mapValues(pathValues, value => encodeURIComponent(toText(value))), orgId })}?${stringify(mapValues(query, toText))}`,
      body: JSON.stringify(body),
    }));
}

it.each(Object.entries(openApiDocument.components.schemas.ClientEventsInput.properties))(
  'the socket event %s never answers 500',
  async (name, schema) => {
    const token = await createSession(server.context, callerIds[1], {
      deviceId: 'socket',
      deviceName: 'Phone',
    });
    const { socket } = await connectSocket(server, { token });
    const payloads = fc.sample(createArbitrary(schema, [orgId, ...listPathIds('conversationId')]), {
      seed: SEED,
      numRuns: 300,
    });

    const acknowledgements = await Promise.all(
      payloads.map(payload => socket.emitWithAck(name, payload)),
    );

    expect(acknowledgements.filter(acknowledgement => acknowledgement?.status === 500)).toEqual([]);
  },
);

// Reads run first and deletions last, so that most requests still find the sample records.
const methodOrder = ['GET', 'PUT', 'POST', 'DELETE'];
const routes = openApiRoutes.toSorted(
  (a, b) => methodOrder.indexOf(a.method) - methodOrder.indexOf(b.method),
);

it.each(routes)('$method $path never answers 500', async route => {
  const tokens = await Promise.all(
    callerIds.map(userId =>
      createSession(server.context, userId, { deviceId: 'phone', deviceName: 'Phone' }),
    ),
  );
  const failures = [];

  for (const [index, { url, body }] of fc
    .sample(createRequestArbitrary(route), { seed: SEED, numRuns: REQUESTS_PER_ROUTE })
    .entries()) {
    const client = createClient(server, tokens[route.roles ? 0 : index % tokens.length]);
    const { status } = await client.send(
      route.method,
      url,
      body,
      body ? { 'content-type': 'application/json' } : {},
    );
    if (status === 500) failures.push(`${url.slice(0, 300)} ${body?.slice(0, 300)}`);
  }

  expect(failures).toEqual([]);
});
