import type { FilePicker } from '../sharing';

type FileInputAttributes = Partial<Pick<HTMLInputElement, 'accept' | 'capture' | 'multiple'>>;

/** Opens the browser's file dialog. Resolves with no files when the user cancels. */
export async function selectFiles(attributes: FileInputAttributes): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', hidden: true }, attributes);
  // Safari fires no change event on an input that is not in the document.
  document.body.append(input);
  await new Promise((resolve) => {
    input.addEventListener('change', resolve);
    input.addEventListener('cancel', resolve);
    input.click();
  });
  input.remove();
  return Array.from(input.files ?? []);
}

export const filePicker: FilePicker = {
  async pickSpreadsheet() {
    const [file] = await selectFiles({ accept: '.csv,.tsv,.txt,.xlsx' });
    if (!file) return null;
    return {
      fileName: file.name,
      byteCount: file.size,
      readBytes: async () => new Uint8Array(await file.arrayBuffer()),
    };
  },
};
