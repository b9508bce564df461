import type { PrintableDocument } from "@/documents/kit/layout";

/** The text of the document's body, with one space between elements and entities left encoded. */
export function getDocumentText({ markup }: PrintableDocument): string {
  return markup
    .slice(markup.indexOf("<body>"))
    .replace(/<[^>]*>/g, " ")
    .replace(/\s+/g, " ");
}
