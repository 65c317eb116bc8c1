import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import { describe, expect, test } from 'vitest';
import writeWorkbook from 'write-excel-file/node';

import { buildImportPreview } from './import-preview';
import { readSpreadsheet } from './spreadsheet';

const TABLE = [
  ['Nome', 'CPF/CNPJ', 'Telefone', 'E-mail', 'Endereço'],
  [
    'João da Conceição',
    '012.345.678-90',
    '(11) 98765-4321',
    'joao@example.com',
    'Rua São João, 10',
  ],
  ['Açougue Irmãos', '11.222.333/0001-81', '', '', 'Praça da Sé, 5, Centro, São Paulo'],
];
const EXPECTED_CLIENTS = [
  {
    name: 'João da Conceição',
    document: '012.345.678-90',
    phone: '(11) 98765-4321',
    email: 'joao@example.com',
    address: 'Rua São João, 10',
    notes: null,
  },
  {
    name: 'Açougue Irmãos',
    document: '11.222.333/0001-81',
    phone: null,
    email: null,
    address: 'Praça da Sé, 5, Centro, São Paulo',
    notes: null,
  },
];

function formatCsv(rows, delimiter = ';') {
  const quoteCell = (cell) => (cell.includes(delimiter) ? `"${cell}"` : cell);
  return rows.map((row) => row.map(quoteCell).join(delimiter)).join('\r\n');
}

async function previewFile(
  bytes,
  { fileName = 'clientes.csv', storedClients = [], mapping = undefined } = {},
) {
  return buildImportPreview(
    await readSpreadsheet(fileName, Buffer.from(bytes)),
    storedClients,
    mapping,
  );
}

async function previewRow(valuesByHeader) {
  const row = { Nome: 'Ana', Endereço: 'Rua A', ...valuesByHeader };
  const { rows } = await previewFile(formatCsv([Object.keys(row), Object.values(row)]));
  return rows[0];
}

async function createWorkbook(editSheetXml) {
  const files = unzipSync(await writeWorkbook(TABLE).toBuffer());
  const path = 'xl/worksheets/sheet1.xml';
  return zipSync({ ...files, [path]: strToU8(editSheetXml(strFromU8(files[path]))) }, { level: 0 });
}

describe('file formats', () => {
  const formats = [';', ',', '\t'].flatMap((delimiter) =>
    ['utf8', 'win1252', 'utf16'].map((encoding) => ({ delimiter, encoding })),
  );

  test.each(formats)(
    'reads $encoding with delimiter $delimiter, a title and empty rows',
    async ({ delimiter, encoding }) => {
      const [header, firstRow, secondRow] = TABLE;
      const text = `Relatório de clientes, por cidade\r\n\r\n${formatCsv([header.map((cell) => cell.toUpperCase()), firstRow, ['', '', ''], secondRow], delimiter)}\r\n`;
      const { rows } = await previewFile(iconv.encode(text, encoding));
      expect(rows.map((row) => row.client)).toMatchObject(EXPECTED_CLIENTS);
      expect(rows.map((row) => row.rowNumber)).toEqual([4, 6]);
    },
  );

  test.each(['utf8', 'win1252', 'utf16'])(
    'reads %s whose only accent is the last character of row 3,002',
    async (encoding) => {
      const asciiRows = Array.from({ length: 3000 }, (_, index) => [
        `Cliente ${index}`,
        'Rua das Flores, 10',
      ]);
      const text = formatCsv([['Nome', 'Endereco'], ...asciiRows, ['Ana', 'Santo André']]);
      const { rows } = await previewFile(iconv.encode(text, encoding));
      expect(rows.at(-1).client.address).toBe('Santo André');
    },
  );

  test('reads the XLSX sheet that has a header, with a CPF stored as a number', async () => {
    const data = [['Clientes'], [], TABLE[0], TABLE[1].with(1, 1234567890), TABLE[2]];
    const bytes = await writeWorkbook([
      { sheet: 'Capa', data: [['2026']] },
      { sheet: 'Lista', data },
    ]).toBuffer();
    const { rows } = await previewFile(bytes, { fileName: 'Clientes.XLSX' });
    expect(rows.map((row) => row.client)).toMatchObject(EXPECTED_CLIENTS);
    expect(rows.map((row) => row.rowNumber)).toEqual([4, 5]);
  });

  test('keeps every row of a file without a header and applies the given mapping', async () => {
    const text = formatCsv(TABLE.slice(1));
    expect((await previewFile(text)).columns.map((column) => column.field)).toEqual(
      Array(5).fill(null),
    );
    const { rows } = await previewFile(text, {
      mapping: ['name', 'document', 'phone', 'email', 'address'],
    });
    expect(rows.map((row) => row.client)).toMatchObject(EXPECTED_CLIENTS);
  });

  test('detects English and compound headers', async () => {
    const { columns } = await previewFile(
      'Client code,customerName,E-mail address,TAX_ID,Contact name,Phone number,Street,No.,Zip code,Estado civil',
    );
    expect(columns.map((column) => column.field)).toEqual([
      null,
      'name',
      'email',
      'document',
      'contactName',
      'phone',
      'address',
      'streetNumber',
      'postalCode',
      null,
    ]);
  });
});

describe('layouts', () => {
  const ANA = { name: 'Ana Lima', address: 'Rua Um, 10 - Centro' };

  test.each([
    ['a two-row header', 'Nome;Endereço;;\n;Rua;Nº;Bairro\nAna Lima;Rua Um;10;Centro', [ANA]],
    [
      'a two-row header whose upper row names more fields',
      'Nome;CPF;E-mail;Endereço;;Telefone;\n;;;Rua;Bairro;Fixo;Celular\nAna Lima;;;Rua Um, 10;Centro;1932321111;19988887777',
      [{ ...ANA, phone: '1932321111 / 19988887777' }],
    ],
    ['a row number column', 'Nº;Cliente;Rua;Nº;Bairro\n1;Ana Lima;Rua Um;10;Centro', [ANA]],
    [
      'a name and a street in two columns each',
      'Nome;Sobrenome;Tipo de logradouro;Logradouro;Número;Bairro\nAna;Lima;Rua;Um;10;Centro',
      [ANA],
    ],
    [
      'area code columns',
      'Estabelecimento;Endereço (rua, nº, bairro, CEP);DDD;Número;DDD2;FONE2\nAna Lima;Rua Um, 10 - Centro;019;3232-1111;11;988887777',
      [{ ...ANA, phone: '(19) 3232-1111 / (11) 988887777' }],
    ],
    [
      'a letterhead, repeated headings and totals',
      'Dedetizadora Sol;Rua Dois, 55;Fone: 3232-0000\nNome;Endereço;Valor\nAna Lima;Rua Um, 10 - Centro;100\nSubtotal;1;R$ 100,00\nPágina 1 de 2\nDedetizadora Sol;Rua Dois, 55;Fone: 3232-0000\nNome;Endereço;Valor\nTotal;Av. Três;50\nTOTAL GERAL:;2 clientes;150',
      [ANA, { name: 'Total', address: 'Av. Três' }],
    ],
    [
      'values that resemble labels',
      'Nome;Endereço;Ramo\nAna Lima;Rua Um, 10 - Centro;\nBar da Cidade;Rua das Flores;Celular;12',
      [ANA, { name: 'Bar da Cidade' }],
    ],
    [
      'names that start with a quotation mark',
      'Nome;Rua\n"Zé" Lanches;"Rua A; fundos"\n"""Bom"" Bar";Rua B\nBar "do Rui";Rua C',
      [
        { name: '"Zé" Lanches', address: 'Rua A; fundos' },
        { name: '"Bom" Bar' },
        { name: 'Bar "do Rui"' },
      ],
    ],
    [
      'formatted empty rows beyond the row limit',
      `Nome;Endereço\nAna Lima;Rua Um, 10 - Centro${'\r\n;'.repeat(50_000)}`,
      [ANA],
    ],
  ])('reads %s', async (_description, text, expectedClients) => {
    const { rows } = await previewFile(text);
    expect(rows.map((row) => row.client)).toMatchObject(expectedClients);
  });

  test.each(['utf8', 'win1252'])(
    'decodes %s when only the last row has accents',
    async (encoding) => {
      const text = `Nome;Rua\n${`Ana;${'A'.repeat(400)}\n`.repeat(100)}João;Rua Um – Sé`;
      const { rows } = await previewFile(iconv.encode(text, encoding));
      expect(rows.at(-1).client).toMatchObject({ name: 'João', address: 'Rua Um – Sé' });
    },
  );

  test('reads a workbook that is formatted down to its last row', async () => {
    const bytes = await createWorkbook((xml) =>
      xml.replace('</sheetData>', '<row r="1048576"><c r="J1048576" s="0"/></row>$&'),
    );
    const { rows } = await previewFile(bytes, { fileName: 'a.xlsx' });
    expect(rows.map((row) => row.client)).toMatchObject(EXPECTED_CLIENTS);
  });
});

describe('values', () => {
  test('joins a split address and restores the leading zero of its CEP', async () => {
    const { client } = await previewRow({
      Endereço: 'Av. Paulista',
      Nº: '900',
      Complemento: 'sala 3',
      Bairro: 'Bela Vista',
      Cidade: 'São Paulo',
      UF: 'SP',
      CEP: '1310100',
    });
    expect(client.address).toBe(
      'Av. Paulista, 900, sala 3 - Bela Vista, São Paulo - SP, 01310-100',
    );
  });

  test.each([
    ['1234567890', '012.345.678-90'],
    ['1234567890,00', '012.345.678-90'],
    ['5,2998224725E+10', '529.982.247-25'],
    ['="01234567890"', '012.345.678-90'],
    ['360305000104', '00.360.305/0001-04'],
    ['12abc34501de35', '12.ABC.345/01DE-35'],
    ['-', null],
  ])('reads document %s as %s', async (cell, expectedDocument) => {
    expect(await previewRow({ CPF: cell })).toMatchObject({
      client: { document: expectedDocument },
      errors: [],
      warnings: [],
    });
  });

  test('keeps extra names, phones and e-mail text', async () => {
    const { client } = await previewRow({
      'Razão social': 'Ana Ltda',
      Telefone: '1134567890',
      Celular: '11987654321',
      Email: 'A@example.com / b@example.com',
    });
    expect(client).toMatchObject({
      phone: '1134567890 / 11987654321',
      email: 'a@example.com',
      notes: 'Ana Ltda\nA@example.com / b@example.com',
    });
  });

  test.each([
    [{ Nome: '' }, 'name', 'required'],
    [{ Endereço: 'x'.repeat(501) }, 'address', 'too_long'],
    [{ CNPJ: '1,12223E+13' }, 'document', 'digits_lost'],
  ])('reports an error for %j', async (values, field, code) => {
    expect((await previewRow(values)).errors).toMatchObject([{ field, code }]);
  });

  test('accepts wrong check digits, a missing street and an invalid e-mail with warnings', async () => {
    const row = await previewRow({
      CPF: '529.982.247-26',
      Email: 'não tem',
      Endereço: '',
      Cidade: 'Itu',
    });
    expect(row).toMatchObject({
      client: { email: null, notes: 'não tem' },
      errors: [],
      warnings: [
        { code: 'invalid_check_digits' },
        { code: 'missing_street' },
        { code: 'invalid_email' },
      ],
    });
  });
});

test('marks duplicates of stored clients and of earlier rows', async () => {
  const storedClients = [{ id: 'stored', name: 'JOAO', document: null, address: 'Rua A 1' }];
  const text = formatCsv([
    ['Nome', 'CPF', 'Endereço'],
    ['João', '', 'Rua A, 1'],
    ['Maria', '52998224725', 'Rua B'],
    ['Maria Souza', '529.982.247-25', 'Rua C'],
    ['Maria', '012.345.678-90', 'Rua B'],
    ['Rui', '000.000.000-00', 'Rua D'],
    ['Eva', '000.000.000-00', 'Rua E'],
  ]);
  const { rows } = await previewFile(text, { storedClients });
  expect(rows.map((row) => row.duplicateOf)).toEqual(['stored', null, 'row:3', null, null, null]);
});

describe('refused files', () => {
  test.each([
    ['an empty file', 'a.csv', () => '\r\n', 'import_unreadable'],
    ['a line of 100,001 characters', 'a.csv', () => 'x'.repeat(100_001), 'import_unreadable'],
    ['a legacy workbook', 'a.xls', () => 'x', 'import_unreadable'],
    ['text named as a workbook', 'a.xlsx', () => formatCsv(TABLE), 'import_unreadable'],
    ['an unclosed quote', 'a.csv', () => 'Nome;Rua\n"Ana;A\nRui;B', 'import_unreadable'],
    ['20,001 rows', 'a.csv', () => `Nome;Rua${'\nAna;A'.repeat(20_001)}`, 'import_too_many_rows'],
    [
      'a workbook that unpacks beyond the limit',
      'a.xlsx',
      () => createWorkbook(() => ' '.repeat(51 * 1024 * 1024)),
      'payload_too_large',
    ],
    [
      'a workbook with a value in its last cell',
      'a.xlsx',
      () =>
        createWorkbook(
          () =>
            '<worksheet><sheetData><row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData></worksheet>',
        ),
      'import_too_many_rows',
    ],
  ])('refuses %s', async (_description, fileName, createBytes, code) => {
    await expect(previewFile(await createBytes(), { fileName })).rejects.toMatchObject({ code });
  });
});
