import { createHash } from 'node:crypto';

import sharp from 'sharp';
import { getDocumentProxy } from 'unpdf';
import { describe, expect, it } from 'vitest';

import { DOCUMENT_TYPES } from '@suindara/shared/schemas/document';
import { MAX_SHORT_TEXT_LENGTH } from '@suindara/shared/schemas/limits';
import { buildMediaKey } from '@suindara/shared/schemas/media';

import {
  buildCompletedOrder,
  buildCorrection,
  buildEquipmentInstall,
  buildPhoto,
  buildProductApplication,
  TANK,
} from '../../../../../packages/shared/test/completed-order';
import { createDocumentRenderer } from '../../../test/document-rendering';

const renderDocument = createDocumentRenderer();

function buildList<Item>(length: number, buildItem: (index: number) => Item) {
  return Array.from({ length }, (_, index) => buildItem(index));
}

/** Coarse noise, which survives downscaling and compresses worse than any photograph. */
function createNoisePhoto(index: number) {
  const [width, height] = index % 2 ? [300, 400] : [400, 300];
  const pixels = createHash('shake128', { outputLength: width * height * 3 })
    .update(String(index))
    .digest();
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .resize(width * 4, height * 4, { kernel: 'nearest' })
    .jpeg()
    .toBuffer();
}

describe('a large order', () => {
  const order = buildCompletedOrder({
    productApplications: buildList(25, buildProductApplication),
    equipmentInstalls: buildList(60, (index) =>
      buildEquipmentInstall({
        stationNumber: 60 - index,
        location: `Start${index}. ${'corredor '.repeat(8)} End${index}.`,
      }),
    ),
    photos: buildList(10, (index) => buildPhoto(`Legenda ${index}.`)),
  });

  it('paginates the proof without splitting a row and stays under 2 MB', async () => {
    const photosByKey = Object.fromEntries(
      await Promise.all(
        order.photos.map(async ({ id }, index) => [
          buildMediaKey('photos', id),
          await createNoisePhoto(index),
        ]),
      ),
    );
    const { pages, content } = await renderDocument('proof', order, { photosByKey });
    const findPage = (fragment: string) => pages.find((page) => page.includes(fragment));

    for (const { batch, productSnapshot } of order.productApplications) {
      expect(findPage(productSnapshot.registrationNumber)).toContain(batch);
      expect(findPage(batch)).toContain('Princípio ativo Grupo químico');
    }
    for (const index of order.equipmentInstalls.keys()) {
      expect(findPage(`Start${index}.`)).toContain(`End${index}.`);
      expect(findPage(`Start${index}.`)).toContain('Qtd. Local Leitura');
    }
    expect(pages.join(' ').match(/nº \d+/g)).toEqual(buildList(60, (index) => `nº ${index + 1}`));
    expect(findPage('Marcos Tavares')).toMatch(/Helena Prado.*João Batista.*Código de verificação/);
    expect(pages.every((page) => /LT26|Start|Legenda|Marcos Tavares/.test(page))).toBe(true);
    expect(content.toString('latin1').match(/DCTDecode/g)).toHaveLength(10);
    expect(content.length).toBeLessThan(2_000_000);
  });

  it('fits 25 products on the one page of the notice', async () => {
    const { pages } = await renderDocument('notice', order);

    expect(pages).toEqual([expect.stringContaining('Deltamax 25 CE 24 · Piretroide')]);
  });
});

it.each([
  ['certificate', { productApplications: buildList(8, buildProductApplication) }, 'Orientações'],
  ['proof', { photos: buildList(2, () => buildPhoto('Ralo')) }, 'Registro fotográfico'],
] as const)('keeps the signatures of the %s with its last section', async (type, rows, heading) => {
  const { pages } = await renderDocument(type, buildCompletedOrder(rows));

  expect(pages).toHaveLength(2);
  expect(pages[1]).toMatch(new RegExp(`${heading}.*Marcos Tavares`));
});

it('sets the items of the notice on A4 in at least 20 points', async () => {
  const { content } = await renderDocument('notice', buildCompletedOrder());
  const page = await (await getDocumentProxy(new Uint8Array(content))).getPage(1);
  const { items } = await page.getTextContent();

  expect(page.view.map(Math.round)).toEqual([0, 0, 595, 842]);
  for (const fragment of ['10/03/2026', 'Ratibloc', 'Cumarínico', '0800 722', 'CEVS', 'LO 16']) {
    expect(items.find((item) => item.str.includes(fragment))?.height).toBeGreaterThanOrEqual(20);
  }
});

describe('markup, quotes, emoji and maximum length in every text field', () => {
  const MARKUP = `</td><b x="1">'&amp;🐀\\<!--`;
  const NON_TEXT_KEY =
    /(^id|Id|At|Date|Path|Expiry|Locale|Zone|Code|Time)$|^(status|unit|quantity|category|temporaryNumber)$/;
  const order = JSON.parse(
    JSON.stringify(
      buildCompletedOrder({
        equipmentInstalls: [TANK],
        photos: [buildPhoto('caption')],
        technicianNotes: 'notes',
        orderCorrections: [buildCorrection('reason', { clientInstructions: 'instructions' })],
      }),
    ),
    (key, value) =>
      typeof value !== 'string' || NON_TEXT_KEY.test(key) || value === 'pest_control'
        ? value
        : `«${MARKUP}${value}`.padEnd(MAX_SHORT_TEXT_LENGTH - 1, ' palavra').concat('»'),
  );

  it.each(DOCUMENT_TYPES)('print whole and as text on the %s', async (type) => {
    const { text, pages } = await renderDocument(type, order);
    // Whether the emoji has a glyph depends on the installed fonts.
    const literalValues = text
      .replaceAll(' ', '')
      .match(/«<\/td><bx="1">'&amp;.{0,2}\\<!--[^«]+?»/g);

    expect(literalValues?.length).toBe(text.match(/«/g)?.length);
    expect(literalValues?.length).toBeGreaterThan(type === 'notice' ? 10 : 50);
    if (type === 'notice') expect(pages).toHaveLength(1);
  });
});
