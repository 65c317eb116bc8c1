import { Readable, type Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

import { Op } from 'sequelize';
import { ZipFile } from 'yazl';

import { ROOT_TABLES, type RootTable } from '@suindara/shared/schemas/tables';

import { AppError } from '../../errors/app-error';
import { type CompanyRecord, toCompany } from '../../models/company.model';
import type { ServerDependencies } from '../dependencies';

const PAGE_SIZE = 200;

/** Yields a JSON array in pages, and holds no database connection while the caller is slow. */
async function* streamTable(
  { database }: ServerDependencies,
  companyId: string,
  table: RootTable,
): AsyncGenerator<string> {
  let lastId: string | undefined;
  let rowCount: number;
  yield '[';
  do {
    const rows = await database.sequelize.model(table).findAll({
      attributes: { exclude: ['syncVersion'] },
      where: { companyId, ...(lastId && { id: { [Op.gt]: lastId } }) },
      order: ['id'],
      limit: PAGE_SIZE,
    });
    for (const row of rows) {
      yield `${lastId ? ',' : ''}\n${JSON.stringify(row.get())}`;
      lastId = row.get('id') as string;
    }
    rowCount = rows.length;
  } while (rowCount === PAGE_SIZE);
  yield '\n]\n';
}

async function* streamMedia(
  { mediaStore }: ServerDependencies,
  companyId: string,
  mediaKey: string,
): AsyncGenerator<Buffer> {
  const bytes = await mediaStore.readMedia(companyId, mediaKey);
  if (!bytes) throw new AppError('not_found', `${mediaKey} was deleted during the export`);
  yield bytes;
}

/** Writes a ZIP archive of every row and media file, reading one page or file at a time. */
export async function writeExportArchive(
  dependencies: ServerDependencies,
  company: CompanyRecord,
  output: Writable,
): Promise<void> {
  const mediaKeys = await dependencies.mediaStore.listMediaKeys(company.id);
  const archive = new ZipFile();
  const archiveStream = archive.outputStream as Readable;

  // yazl does not forward the errors of an entry's stream.
  function abortArchive(error: Error): void {
    dependencies.logger.error({ error, companyId: company.id }, 'export failed');
    archiveStream.destroy(error);
  }

  function addEntry(name: string, chunks: AsyncIterable<unknown> | string): void {
    archive.addReadStreamLazy(name, { compress: name.endsWith('.json') }, (callback) => {
      callback(null, Readable.from(chunks, { objectMode: false }).on('error', abortArchive));
    });
  }

  const now = dependencies.clock.getNow().toISOString();
  addEntry('company.json', JSON.stringify(toCompany(company, now), null, 2));
  for (const table of ROOT_TABLES) {
    addEntry(`${table}.json`, streamTable(dependencies, company.id, table));
  }
  for (const key of mediaKeys) addEntry(key, streamMedia(dependencies, company.id, key));
  archive.end();
  await pipeline(archiveStream, output);
}
