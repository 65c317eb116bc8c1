import { type Html, html, type HtmlContent } from '../../formats/html';
import type { LabeledValue } from './blocks';

/** A table with more columns becomes a list of labeled values at phone width. */
const MAX_PHONE_COLUMN_COUNT = 4;
/** A date or a number, which widens its column instead of wrapping. */
const NUMERIC_TEXT = /^[\d./-]{1,24}$/;

export type Column<Row> = [
  label: string,
  widthPercent: number,
  renderCell: (row: Row) => HtmlContent,
];

interface Table<Row> {
  rows: Row[];
  /** The first column's label is the heading of the section, so it repeats on every page. */
  columns: Column<Row>[];
  /** A second line across all columns, which stays on the page of its row. */
  listDetails?: (row: Row) => LabeledValue[];
}

function renderRow<Row>(row: Row, { columns, listDetails }: Table<Row>): Html {
  const cells = columns.map(([label, , renderCell]) => {
    const content = renderCell(row) || '—';
    const isNumeric = typeof content === 'string' && NUMERIC_TEXT.test(content);
    return html`<td class="${isNumeric && 'numeric'}" data-label="${label}">${content}</td>`;
  });
  const details = listDetails?.(row).map(
    ([label, value]) => html`<span><small>${label}</small> ${value}</span> `,
  );
  return html`<tbody>
    <tr>
      ${cells}
    </tr>
    ${
      details &&
      html`<tr class="details">
        <td colspan="${columns.length}">${details}</td>
      </tr>`
    }
  </tbody>`;
}

/** A table without rows renders as nothing. */
export function renderTableSection<Row>(table: Table<Row>): HtmlContent {
  const { rows, columns } = table;
  if (rows.length === 0) return null;
  const headerCells = columns.map(
    ([label, widthPercent], index) =>
      html`<th style="width: ${widthPercent}%">
        ${index === 0 ? html`<h2>${label}</h2>` : label}
      </th>`,
  );
  return html`<section>
    <table class="${columns.length > MAX_PHONE_COLUMN_COUNT && 'stacked'}">
      <thead>
        <tr>
          ${headerCells}
        </tr>
      </thead>
      ${rows.map((row) => renderRow(row, table))}
    </table>
  </section>`;
}
