import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

import type { FilePicker } from '../sharing';

// Android's document providers disagree on the type of a CSV file.
const SPREADSHEET_MIME_TYPES = [
  'text/*',
  'application/csv',
  'application/vnd.ms-excel',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
];

export const filePicker: FilePicker = {
  async pickSpreadsheet() {
    const { assets } = await getDocumentAsync({ type: SPREADSHEET_MIME_TYPES });
    const asset = assets?.[0];
    if (!asset) return null;
    const file = new File(asset.uri);
    return { fileName: asset.name, byteCount: file.size, readBytes: () => file.bytes() };
  },
};
