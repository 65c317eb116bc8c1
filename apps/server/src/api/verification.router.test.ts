import { afterAll, beforeEach, expect, it } from 'vitest';

import { createDocumentScenario } from '../../test/document-scenario';
import { startTestServer } from '../../test/test-server';
import { DAY_MS } from '../services/durations';

const server = await startTestServer();
afterAll(server.close);
beforeEach(async () => {
  await server.resetRateLimits();
});

async function fetchPage(documentCode: string, language = 'pt-BR') {
  const response = await fetch(`${server.baseUrl}/verify/${encodeURIComponent(documentCode)}`, {
    headers: { 'Accept-Language': language },
  });
  return { status: response.status, headers: response.headers, markup: await response.text() };
}

it('shows the order to anyone, unindexed and without further personal data', async () => {
  const { documentCode } = await createDocumentScenario(server);

  const { status, headers, markup } = await fetchPage(documentCode.toLowerCase());

  expect(status).toBe(200);
  expect(headers.get('X-Robots-Tag')).toBe('noindex');
  expect(markup).toMatch(
    /Ipê Controle de Pragas.*Padaria &lt;Central&gt;.*Controle de baratas.*Original/s,
  );
  expect(markup).not.toMatch(/Rua do Pão|529\.982|João Batista|Alice|Helena|<script/);
});

it('follows the warranty through its last day, and the current revision', async () => {
  const { documentCode, orderId, pushRow } = await createDocumentScenario(server);
  const values = { completionSnapshot: { clientName: 'Padaria Aurora' } };
  await pushRow('orderCorrections', { orderId, reason: 'Motivo interno', values });

  server.clock.advanceTime(20 * DAY_MS);
  const { markup } = await fetchPage(documentCode);
  expect(markup).toMatch(/Padaria Aurora.*Em vigor até.*Revisão 1/s);
  expect(markup).not.toMatch(/Central|Motivo interno/);

  server.clock.advanceTime(DAY_MS);
  expect((await fetchPage(documentCode)).markup).toContain('Encerrada em');
});

it.each([
  ['0000000000000000', 'pt-BR', 'pode ainda não ter sido sincronizada'],
  ["\0'<script>", 'en-US', 'may not have synced yet'],
])('explains the unknown code %j in %s', async (documentCode, language, expectedText) => {
  expect(await fetchPage(documentCode, language)).toMatchObject({
    status: 404,
    markup: expect.stringContaining(expectedText),
  });
});

it('limits the requests of one address, and says so on a page', async () => {
  const pages = await Promise.all(Array.from({ length: 61 }, () => fetchPage('unknown')));

  const limitedPages = pages.filter(({ status }) => status === 429);
  expect(limitedPages).toMatchObject([
    { markup: expect.stringContaining('<h1>Consulta indisponível') },
  ]);
  expect(Number(limitedPages[0]!.headers.get('Retry-After'))).toBeGreaterThan(0);
});
