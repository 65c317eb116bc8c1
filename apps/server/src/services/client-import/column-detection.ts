import { removeAccents } from '@suindara/shared/formats/search-text';
import type { ImportField } from '@suindara/shared/schemas/client-import';

/** How many non-empty rows may stand above the header. */
export const MAX_TITLE_ROWS = 20;
const MAX_HEADER_LENGTH = 40;

// The first match wins, so "Endereço de e-mail" is an e-mail and "Nome do contato" is a contact.
const HEADER_PATTERNS: readonly (readonly [ImportField | null, RegExp])[] = [
  ['email', /\be ?mails?\b|\bcorreio eletronico\b/],
  ['postalCode', /\b(cep|zip|zipcode|postcode|postal)\b/],
  [null, /\b(cod|codigo|code|tipo|type|data|date|desde|since|inscricao|status|civil)\b/],
  ['document', /\b(cpf|cnpj|cpfcnpj|doc|documento|document|tax ?id)\b/],
  [
    'phone',
    /\b(tel|telefones?|fones?|cel|celular|whats ?app|whats|zap|(tele)?phones?|mobile|cell)\b/,
  ],
  ['contactName', /\b(contato|responsavel|contact)\b/],
  ['streetNumber', /^((street|house) )?(n|no|nr|nro|num|numero|number)( do (endereco|imovel))?$/],
  ['complement', /\b(compl?|complemento|complement|apto|apartment|suite|line 2)\b/],
  ['district', /\b(bairro|district|neighbou?rhood)\b/],
  ['city', /\b(cidade|municipio|localidade|city|town)\b/],
  ['state', /\b(uf|estado|state)\b/],
  ['address', /\b(end|endereco|logradouro|rua|avenida|address|street)\b/],
  ['notes', /\b(obs|observac(ao|oes)|notas?|anotacoes|comentarios?|notes?|comments?|remarks)\b/],
  ['name', /\b(nome|razao|fantasia|name)\b|^(clientes?|empresa|clients?|customers?|company)$/],
];

export function detectField(header: string): ImportField | null {
  if (header.length > MAX_HEADER_LENGTH) return null;
  const words = removeAccents(header)
    .replace(/([a-z])([A-Z\d])/g, '$1 $2')
    .toLowerCase()
    .replace(/[^a-z\d]+/g, ' ')
    .trim();
  return HEADER_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? null;
}

function countDetectedFields(cells: readonly string[]): number {
  // A cell with an @ or a number of several digits is a value: "Rua das Flores, 120".
  const headerCells = cells.filter((cell) => !/@|\d\d/.test(cell));
  return new Set(headerCells.map(detectField).filter(Boolean)).size;
}

/** The row that names the most fields. `rowIndex` is -1 when no row names at least two. */
export function findHeaderRow(rows: readonly (readonly string[])[]): {
  rowIndex: number;
  fieldCount: number;
} {
  const fieldCounts = rows.slice(0, MAX_TITLE_ROWS + 1).map(countDetectedFields);
  const fieldCount = Math.max(0, ...fieldCounts);
  return fieldCount < 2
    ? { rowIndex: -1, fieldCount: 0 }
    : { rowIndex: fieldCounts.indexOf(fieldCount), fieldCount };
}
