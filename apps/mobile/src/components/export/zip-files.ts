import { Zip, ZipDeflate } from 'fflate';

import type { NamedFile } from '../../platform/sharing';
import { concatenateBytes } from './concatenate-bytes';

const BYTES_PER_TASK = 128 * 1024;
/** CSV rows are repetitive, so the fastest level already shrinks them severalfold. */
const COMPRESSION_LEVEL = 1;

function collectArchiveBytes(archive: Zip): Promise<Uint8Array> {
  const chunks: Uint8Array[] = [];
  return new Promise((resolve, reject) => {
    archive.ondata = (error, chunk, isFinal) => {
      if (error) return reject(error);
      chunks.push(chunk);
      if (isFinal) resolve(concatenateBytes(chunks));
    };
  });
}

/** Compresses in short tasks, because fflate's asynchronous API needs workers, which Hermes lacks. */
export async function zipFiles(files: readonly NamedFile[]): Promise<Uint8Array> {
  const archive = new Zip();
  const archiveBytes = collectArchiveBytes(archive);
  for (const { fileName, bytes } of files) {
    const entry = new ZipDeflate(fileName, { level: COMPRESSION_LEVEL });
    archive.add(entry);
    for (let offset = 0; offset < bytes.length; offset += BYTES_PER_TASK) {
      await new Promise((resolve) => setTimeout(resolve));
      entry.push(bytes.subarray(offset, offset + BYTES_PER_TASK));
    }
    entry.push(new Uint8Array(), true);
  }
  archive.end();
  return archiveBytes;
}
