import type { Tone } from "@/theme/colors";
import { splitIntoChunks } from "@/utils/collections";

import { html, type Html, type HtmlValue } from "./html";
import { renderMediaImage } from "./images";

const PHOTOS_PER_ROW = 2;

/** Blocks omit blank text, so that callers can pass optional fields as they are. */
type OptionalText = string | false | undefined;

export interface BadgeContent {
  label: string;
  tone: Tone;
}

export interface LabeledValue {
  label: string;
  value: OptionalText;
  /** In totals, "strong" draws a rule above the row, and "highlight" marks the main figure. */
  emphasis?: "strong" | "highlight";
}

export interface DetailsColumn {
  title: string;
  heading?: string;
  /** An amount, printed larger than a heading. */
  figure?: string;
  lines?: readonly OptionalText[];
  values?: readonly LabeledValue[];
}

export interface DocumentPhoto {
  mediaId: string;
  label?: string;
  caption?: string;
}

interface Signature {
  title: string;
  statement?: string;
  /** Base64 without a `data:` prefix. When absent, the line is blank for signing on paper. */
  signaturePng?: string;
  caption: string;
}

export function renderBadge({ label, tone }: BadgeContent): Html {
  return html`<span class="badge tone-${tone}">${label}</span>`;
}

export function renderLines(lines: readonly OptionalText[]): Html {
  return html`${lines.map((line) => line && html`<p>${line}</p>`)}`;
}

export function renderMutedText(text: string): Html {
  return html`<span class="muted">${text}</span>`;
}

/** One bar of a chart, for a table cell. It fills the cell when `value` equals `maxValue`. */
export function renderBar(value: number, maxValue: number): HtmlValue {
  if (value <= 0) return undefined;
  return html`<div class="bar" style="width: ${Math.ceil((value / maxValue) * 100)}%"></div>`;
}

/** Text above a smaller, muted caption, typically for a table cell. */
export function renderCaptionedText(text: string, caption: OptionalText): Html {
  return html`${renderLines([text])}${caption && html`<small>${caption}</small>`}`;
}

function renderLabeledValue({ label, value, emphasis }: LabeledValue): HtmlValue {
  return (
    value &&
    html`<div class="pair ${emphasis}">
      <dt>${label}</dt>
      <dd>${value}</dd>
    </div>`
  );
}

function renderDetailsColumn(column: DetailsColumn): Html {
  const { title, heading, figure, lines = [], values = [] } = column;
  return html`<div>
    <h2>${title}</h2>
    ${figure && html`<strong class="figure">${figure}</strong>`}
    ${heading && html`<strong>${heading}</strong>`} ${renderLines(lines)}
    <dl>${values.map(renderLabeledValue)}</dl>
  </div>`;
}

/** Up to four columns of equal width, such as the client, the vehicle and the dates. */
export function renderDetailsGrid(columns: readonly (DetailsColumn | undefined)[]): Html {
  return html`<section class="columns details">
    ${columns.map((column) => column && renderDetailsColumn(column))}
  </section>`;
}

/** Right-aligned totals. `aside` fills the space to their left. */
export function renderTotals(rows: readonly LabeledValue[], aside?: HtmlValue): Html {
  return html`<section class="summary">
    <aside>${aside}</aside>
    <dl class="totals">${rows.map(renderLabeledValue)}</dl>
  </section>`;
}

/** Titled paragraphs side by side, with their line breaks kept. */
export function renderNotes(notes: readonly { title: string; text: OptionalText }[]): HtmlValue {
  const columns = notes
    .filter(({ text }) => text)
    .map(({ title, text }) => renderDetailsColumn({ title, lines: [text] }));
  return columns.length > 0 && html`<section class="columns notes">${columns}</section>`;
}

function renderPhoto({ mediaId, label, caption }: DocumentPhoto): Html {
  return html`<figure>
    <div class="photo-frame">${renderMediaImage(mediaId)}</div>
    <figcaption><strong>${label}</strong>${label && caption && " · "}${caption}</figcaption>
  </figure>`;
}

/** Each row is a section of its own, so that a page breaks between rows only. */
export function renderPhotos(title: string, photos: readonly DocumentPhoto[]): Html[] {
  return splitIntoChunks(photos, PHOTOS_PER_ROW).map(
    (rowPhotos, rowIndex) =>
      html`<section>
        ${rowIndex === 0 && html`<h2>${title}</h2>`}
        <div class="photos">${rowPhotos.map(renderPhoto)}</div>
      </section>`,
  );
}

export function renderSignature({ title, statement, signaturePng, caption }: Signature): Html {
  return html`<section class="signature notes">
    <h2>${title}</h2>
    ${renderLines([statement])}
    <div class="signature-line">
      ${signaturePng && html`<img src="data:image/png;base64,${signaturePng}" alt="Signature" />`}
    </div>
    <small>${caption}</small>
  </section>`;
}
