import { renderCaptionedText } from "./blocks";
import { html, type Html, type HtmlValue } from "./html";

/** A longer group may break across pages, so that it does not leave most of a page blank. */
const MAX_UNBROKEN_ROW_COUNT = 8;

export interface TableColumn {
  heading: string;
  /** "numeric" and "compact" columns never wrap, and "numeric" aligns right. */
  format?: "numeric" | "compact";
}

/** One value per column. */
export type TableRow = readonly HtmlValue[];

export interface TableGroup {
  heading?: string;
  caption?: string;
  rows: readonly TableRow[];
  /** A bold closing row, such as a subtotal. */
  footer?: TableRow;
}

interface Table {
  title?: string;
  columns: readonly TableColumn[];
  /** A plain table is one group without a heading. */
  groups: readonly TableGroup[];
  /** Printed when no group has a row. */
  emptyText?: string;
}

export function renderRow(row: TableRow, columns: readonly TableColumn[], className = ""): Html {
  const cells = columns.map(({ format }, index) => html`<td class="${format}">${row[index]}</td>`);
  return html`<tr class="${className}">
    ${cells}
  </tr>`;
}

function renderGroup(
  { heading, caption, rows, footer }: TableGroup,
  columns: readonly TableColumn[],
): HtmlValue {
  const isKeptWithPrevious = (rowIndex: number): boolean =>
    rowIndex === 0 ? heading !== undefined : rows.length <= MAX_UNBROKEN_ROW_COUNT;
  return [
    heading &&
      html`<tr class="group-heading">
        <th colspan="${columns.length}">${renderCaptionedText(heading, caption)}</th>
      </tr>`,
    rows.map((row, index) =>
      renderRow(row, columns, isKeptWithPrevious(index) ? "keep-with-previous" : ""),
    ),
    footer && renderRow(footer, columns, "group-footer keep-with-previous"),
  ];
}

/** A table that breaks between rows and repeats its column headings on every page. */
export function renderTable({ title, columns, groups, emptyText }: Table): Html {
  const isEmpty = groups.every(({ rows }) => rows.length === 0);
  return html`<section class="table-section">
    ${title && html`<h2>${title}</h2>`}
    <table>
      <thead>
        <tr>
          ${columns.map(({ heading, format }) => html`<th class="${format}">${heading}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${groups.map((group) => renderGroup(group, columns))}
        ${
          isEmpty &&
          emptyText &&
          html`<tr>
            <td class="muted" colspan="${columns.length}">${emptyText}</td>
          </tr>`
        }
      </tbody>
    </table>
  </section>`;
}
