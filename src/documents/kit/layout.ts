import type { BusinessSnapshot } from "@/domain/entities";
import { joinDetails } from "@/utils/text";

import { type BadgeContent, renderBadge, renderLines } from "./blocks";
import { html, Html, type HtmlValue } from "./html";
import { renderMediaImage } from "./images";
import { STYLESHEET } from "./stylesheet";

const MAX_FILE_NAME_LENGTH = 60;

export interface PrintableDocument {
  /** Safe on every file system, with the extension: "Invoice INV-01043.pdf". */
  fileName: string;
  /** A complete HTML page. Pass it through `embedImages` before printing. */
  markup: string;
}

interface DocumentLayout {
  /** The kind of document: "Invoice". */
  title: string;
  /** Distinguishes the document from others of its kind: a number, a date or a period. */
  reference?: string;
  badge?: BadgeContent;
  business: BusinessSnapshot | undefined;
  body: HtmlValue;
}

/** Shortens `documentName` and makes it safe on every file system. */
export function formatBaseName(documentName: string): string {
  const safeName = documentName.replace(/[\\/:*?"<>|#%[\]{}^`]+/g, "-").replace(/\s+/g, " ");
  return Array.from(safeName).slice(0, MAX_FILE_NAME_LENGTH).join("").trim();
}

/** Escapes the characters that could end a CSS string or its `style` element. */
function escapeCssString(text: string): string {
  return text.replace(/["\\<\n\r\f]/g, (character) => `\\${character.charCodeAt(0).toString(16)} `);
}

function renderStyles(footerText: string): Html {
  const footerRule = `@page { @bottom-left { content: "${escapeCssString(footerText)}"; } }`;
  return new Html(`<style>${STYLESHEET}${footerRule}</style>`);
}

function renderBusiness(business: BusinessSnapshot = { name: "" }): Html {
  const { name, address, phone, email, website, registrationNumber, logoRemoteId } = business;
  const lines = [
    address,
    joinDetails([phone, email]),
    joinDetails([website, registrationNumber && `License ${registrationNumber}`]),
  ];
  return html`${logoRemoteId && renderMediaImage(logoRemoteId)}
    <div class="business"><strong>${name}</strong>${renderLines(lines)}</div>`;
}

/** Lays `body` out on US Letter pages under the business's letterhead. */
export function renderDocument({
  title,
  reference,
  badge,
  business,
  body,
}: DocumentLayout): PrintableDocument {
  const documentName = reference ? `${title} ${reference}` : title;
  const page = html`<!DOCTYPE html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <title>${documentName}</title>
        ${renderStyles(joinDetails([business?.name, documentName]))}
      </head>
      <body>
        <header class="letterhead">
          ${renderBusiness(business)}
          <div class="identity">
            <h1>${title}</h1>
            ${renderLines([reference])} ${badge && renderBadge(badge)}
          </div>
        </header>
        ${body}
      </body>
    </html>`;
  return { fileName: `${formatBaseName(documentName)}.pdf`, markup: page.markup };
}
