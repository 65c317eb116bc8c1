import { detectField } from './column-detection';

/** How many non-empty rows may stand above the header. */
const MAX_TITLE_ROWS = 20;
const MIN_HEADER_FIELDS = 2;

type Cells = readonly string[];

interface Header {
  labels: Cells;
  fieldCount: number;
  /** The index of the first row below the header. */
  endIndex: number;
}

const EMPTY_HEADER: Header = { labels: [], fieldCount: 0, endIndex: 0 };

export function hasText(cell: string | undefined): boolean {
  return Boolean(cell?.trim());
}

function isValue(cell: string): boolean {
  return /@|\d\d|(^|, *)\d$/.test(cell);
}

/** 0 unless `cells` can be a header. Values match labels too: "Bar da Cidade", "Rua Um, 120". */
function countFields(cells: Cells): number {
  const labels = cells.filter((cell) => !isValue(cell));
  const fields = new Set(labels.map(detectField).filter(Boolean));
  const isHeader =
    fields.size >= MIN_HEADER_FIELDS && (fields.has('name') || labels.length === cells.length);
  return isHeader ? fields.size : 0;
}

/**
 * The labels of a two-row header, in which "Endereço" spans "Rua" and "Nº" while "Nome" spans both
 * rows. A merged cell has its text in the first of its cells. Empty for any other pair of rows.
 */
function mergeLabels(upperCells: Cells, lowerCells: Cells): Cells {
  const hasSpannedLabel = lowerCells.some(
    (cell, index) => !hasText(upperCells[index]) && detectField(cell),
  );
  if (!hasSpannedLabel || lowerCells.some(isValue) || countFields(lowerCells) === 0) return [];
  return Array.from({ length: Math.max(upperCells.length, lowerCells.length) }, (_, index) => {
    const labels = [lowerCells[index] ?? '', upperCells[index] ?? ''];
    return labels.find(detectField) ?? labels.find(hasText) ?? '';
  });
}

/** The row, or else the pair of rows, that names the most fields. */
export function findHeader(rows: readonly Cells[]): Header {
  const topRows = rows.slice(0, MAX_TITLE_ROWS + 1);
  const candidates = [
    ...topRows.map((labels, index) => ({ labels, endIndex: index + 1 })),
    ...topRows.map((cells, index) => ({
      labels: mergeLabels(cells, rows[index + 1] ?? []),
      endIndex: index + 2,
    })),
  ];
  return candidates
    .map((candidate) => ({ ...candidate, fieldCount: countFields(candidate.labels) }))
    .reduce((best, header) => (header.fieldCount > best.fieldCount ? header : best), EMPTY_HEADER);
}
