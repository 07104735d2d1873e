import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { describe, expect, it, onTestFinished, vi } from 'vitest';
import { createLanguageModel } from '../../src/adapters/languageModel.ts';
import { createModelTranslator } from '../../src/adapters/translator.ts';
import { WAIT_OPTIONS } from '../support/durations.ts';

const prompt = { instruction: 'Instruction', text: 'Private text', maximumTokenCount: 50 };

function sendJson(response, status, body) {
  response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
}

function buildCompletion(content, finishReason = 'stop') {
  return { choices: [{ message: { role: 'assistant', content }, finish_reason: finishReason }] };
}

/** Starts a loopback server that answers with `respond`, and a client of it. */
async function startModelServer(respond, { path = '', ...options } = {}) {
  const requests = [];
  const server = createServer(async (request, response) => {
    const body = await json(request);
    requests.push({ url: request.url, headers: request.headers, body, response });
    respond(response, body);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });
  const url = `http://127.0.0.1:${server.address().port}${path}`;
  return { requests, model: createLanguageModel({ url, model: 'test-model', ...options }) };
}

const sendSuccess = response => sendJson(response, 200, buildCompletion(' Output\n'));

describe('createLanguageModel', () => {
  it('returns the trimmed text of the first choice', async () => {
    const { model } = await startModelServer(sendSuccess);

    expect(await model.complete(prompt)).toBe('Output');
  });

  it.each(['', '/', '/v1', '/v1/'])(
    'sends the documented request given the base path "%s"',
    async path => {
      const { model, requests } = await startModelServer(sendSuccess, { path, apiKey: 'key' });

      await model.complete(prompt);

      expect(requests[0]).toMatchObject({
        url: '/v1/chat/completions',
        headers: { authorization: 'Bearer key' },
      });
      expect(requests[0].body).toEqual({
        model: 'test-model',
        messages: [
          { role: 'system', content: 'Instruction' },
          { role: 'user', content: 'Private text' },
        ],
        stream: false,
        temperature: 0,
        max_tokens: 50,
      });
    },
  );

  it.each([
    ['truncated output', 200, buildCompletion('Private text', 'length'), /truncated/],
    ['blank output', 200, buildCompletion(' '), /no text/],
    ['null content', 200, buildCompletion(null), /no text/],
    ['no choices', 200, { choices: [] }, /no text/],
    ['an error with status 200', 200, { error: 'Private text' }, /no text/],
    [
      'an error object',
      400,
      { error: { code: 400, message: 'Private text', type: 'invalid_request_error' } },
      /400/,
    ],
    ['an error string', 404, { error: 'Private text' }, /404/],
    [
      'a model that is loading',
      503,
      { error: { code: 503, message: 'Loading model', type: 'unavailable_error' } },
      /503/,
    ],
  ])('rejects %s without quoting the response', async (_name, status, body, expected) => {
    const { model } = await startModelServer(response => sendJson(response, status, body));

    const error = await model.complete(prompt).catch(error => error);

    expect(error.message).toMatch(expected);
    expect(error.message).not.toContain('Private text');
  });

  it("rejects a proxy's HTML page", async () => {
    const { model } = await startModelServer(response =>
      response.writeHead(502).end('<html></html>'),
    );

    await expect(model.complete(prompt)).rejects.toThrow(/502/);
  });

  it('follows no redirect', async () => {
    const { model, requests } = await startModelServer(response =>
      response.writeHead(307, { location: '/other' }).end(),
    );

    await expect(model.complete(prompt)).rejects.toThrow();
    expect(requests).toHaveLength(1);
  });

  it.each([
    ['headers', () => {}],
    ['body', response => response.writeHead(200).write('{"choices"')],
  ])('times out while waiting for the %s', async (_name, respond) => {
    const { model } = await startModelServer(respond, { timeoutMs: 100 });

    await expect(model.complete(prompt)).rejects.toThrow();
  });

  it('holds a request back until one of the concurrent ones ends', async () => {
    const { model, requests } = await startModelServer(() => {}, { concurrency: 2 });
    const waitForRequests = count => vi.waitUntil(() => requests.length >= count, WAIT_OPTIONS);

    const results = Promise.all([1, 2, 3].map(() => model.complete(prompt)));
    await waitForRequests(2);

    expect(requests).toHaveLength(2);
    requests.forEach(({ response }) => sendSuccess(response));
    await waitForRequests(3);
    sendSuccess(requests[2].response);
    await results;
  });
});

describe('createModelTranslator', () => {
  const sendEcho = (response, body) =>
    sendJson(response, 200, buildCompletion(body.messages[1].content));

  it('names both languages in the instruction', async () => {
    const { model, requests } = await startModelServer(sendEcho);

    await createModelTranslator(model).translate('ສະບາຍດີ', 'lo', 'vi');

    expect(requests[0].body.messages[0].content).toContain('from Lao to Vietnamese');
  });

  it.each([
    ['sentences', 'The report is ready. '.repeat(200)],
    ['Lao without spaces', 'ກອງປະຊຸມງົບປະມານປະຈຳປີ'.repeat(200)],
    ['one long word', 'a'.repeat(2000)],
  ])('sends long text of %s in short chunks and joins them in order', async (_name, text) => {
    const { model, requests } = await startModelServer(sendEcho);

    const translation = await createModelTranslator(model).translate(text, 'lo', 'en');

    expect(translation.replaceAll(' ', '')).toBe(text.replaceAll(' ', ''));
    expect(
      Math.max(...requests.map(({ body }) => body.messages[1].content.length)),
    ).toBeLessThanOrEqual(500);
  });

  it('rejects the whole text when one chunk is truncated', async () => {
    const { model } = await startModelServer((response, body) =>
      sendJson(
        response,
        200,
        buildCompletion('Output', body.messages[1].content.includes('Last') ? 'length' : 'stop'),
      ),
    );

    await expect(
      createModelTranslator(model).translate(`${'A sentence. '.repeat(60)}Last.`, 'en', 'lo'),
    ).rejects.toThrow(/truncated/);
  });
});
