import { surfaceColors, toneColors } from "@/theme/colors";

import { CONTENT_PIXELS, PAGE_POINTS } from "./page-metrics";

const colors = surfaceColors.light.card;

const FONT_FAMILY = `-apple-system, Roboto, "Helvetica Neue", Helvetica, Arial, sans-serif`;

const TONE_RULES = Object.entries(toneColors.light)
  .map(([tone, { tint, text }]) => `.tone-${tone} { background: ${tint}; color: ${text}; }`)
  .join("\n");

// The body has a fixed width because iOS scales content to fit the page. With this width, a CSS
// pixel prints at the same size as on Android.
export const STYLESHEET = `
@page {
  size: letter;
  margin: ${PAGE_POINTS.margin}pt;
  @bottom-left { font: 10px ${FONT_FAMILY}; color: ${colors.muted}; }
  @bottom-right {
    content: "Page " counter(page) " of " counter(pages);
    font: 10px ${FONT_FAMILY}; color: ${colors.muted}; white-space: nowrap;
  }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
html { -webkit-print-color-adjust: exact; print-color-adjust: exact; -webkit-text-size-adjust: none; }
body {
  width: ${CONTENT_PIXELS.width}px; background: ${colors.background}; color: ${colors.text};
  font: 12.5px/1.42 ${FONT_FAMILY}; font-variant-numeric: tabular-nums; overflow-wrap: anywhere;
}
@media screen { body { margin: 48px auto; } }
section { margin-top: 24px; break-inside: avoid; }
p, dd { white-space: pre-line; }
h2, thead th {
  color: ${colors.muted}; font-size: 10px; font-weight: 700; letter-spacing: 0.07em;
  text-transform: uppercase;
}
h2 { margin-bottom: 5px; break-after: avoid; }
small { display: block; white-space: pre-line; color: ${colors.muted}; font-size: 11px; font-weight: 400; }

.letterhead {
  display: flex; align-items: flex-start; gap: 16px;
  padding-bottom: 18px; border-bottom: 3px solid ${colors.header};
}
.letterhead img { flex: none; max-width: 150px; max-height: 76px; }
.business { flex: 1; color: ${colors.muted}; font-size: 11.5px; }
.business strong {
  display: block; margin-bottom: 3px; color: ${colors.text};
  font-size: 19px; font-weight: 800; letter-spacing: -0.015em; line-height: 1.2;
}
.identity { flex: none; max-width: 250px; text-align: right; }
.identity h1 { font-size: 30px; font-weight: 800; letter-spacing: -0.025em; line-height: 1; }
.identity p { margin: 5px 0; color: ${colors.link}; font-size: 14px; font-weight: 700; }
.badge {
  display: inline-block; padding: 2px 9px; border-radius: 10px;
  font-size: 11px; font-weight: 700; white-space: nowrap;
}
${TONE_RULES}

.columns { display: flex; gap: 28px; }
.columns > * { flex: 1; min-width: 0; }
.details { justify-content: space-between; }
.details > :last-child:nth-child(2) { flex: 0 0 216px; }
.details strong { display: block; font-size: 14px; }
.details .figure { margin-bottom: 3px; font-size: 22px; font-weight: 800; letter-spacing: -0.02em; line-height: 1.1; }
.details dt { flex: none; max-width: 60%; }
.details p, .notes p { color: ${colors.label}; }
.notes p { font-size: 11px; }
.pair { display: flex; justify-content: space-between; gap: 14px; }
.pair dt { color: ${colors.muted}; overflow-wrap: normal; }
.pair dd { text-align: right; }

.table-section { break-inside: auto; }
.table-section h2 { color: ${colors.text}; font-size: 14px; letter-spacing: 0; text-transform: none; }
table { width: 100%; border-spacing: 0; }
tr { break-inside: avoid; }
th, td { padding: 5px 10px; text-align: left; vertical-align: top; }
td { border-bottom: 1px solid ${colors.border}; }
thead th { border-bottom: 1.5px solid ${colors.header}; color: ${colors.text}; white-space: nowrap; }
.numeric, .compact { width: 1%; white-space: nowrap; }
.numeric p, .numeric small, .compact p, .compact small { white-space: pre; }
.numeric { padding-left: 20px; text-align: right; }
.keep-with-previous { break-before: avoid; }
.group-heading th { border-top: 8px solid ${colors.background}; background: ${colors.fill}; }
.group-footer { font-weight: 700; }
.group-footer td { border-bottom: 0; }
.muted { color: ${colors.muted}; }
.bar { height: 10px; margin-top: 4px; border-radius: 3px; background: ${colors.link}; }

.summary { display: flex; align-items: flex-start; gap: 28px; margin-top: 14px; }
.summary + .notes { padding-top: 16px; border-top: 1px solid ${colors.border}; }
.summary aside { flex: 1; min-width: 0; }
.summary aside > :first-child { margin-top: 5px; }
.totals { flex: none; width: calc(50% - 14px); }
.totals .pair { align-items: baseline; padding: 2.5px 10px; }
.totals dt { overflow-wrap: anywhere; }
.totals dd { flex: none; }
.totals .strong { margin-top: 4px; padding-top: 6px; border-top: 1px solid ${colors.inputBorder}; }
.totals .strong:first-child { border-top: 0; }
.totals .strong > *, .totals .highlight > * { color: ${colors.text}; font-weight: 700; }
.totals .highlight { margin-top: 8px; padding: 10px; border-radius: 6px; background: ${colors.selected}; }
.totals .highlight dd { font-size: 21px; font-weight: 800; letter-spacing: -0.02em; }

.photos { display: flex; gap: 16px; }
.photos figure { width: calc(50% - 8px); }
.photo-frame { height: 258px; border-radius: 6px; background: ${colors.fill}; overflow: hidden; }
.photo-frame img { width: 100%; height: 100%; object-fit: contain; }
figcaption { margin-top: 5px; color: ${colors.label}; font-size: 11px; }

.signature { max-width: 330px; }
.signature-line { height: 58px; margin-bottom: 4px; border-bottom: 1px solid ${colors.text}; }
.signature-line img { display: block; max-width: 100%; height: 56px; object-fit: contain; }
`;
