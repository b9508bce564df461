import { writeRecords } from "@/database/records";
import type { PrintableDocument } from "@/documents/kit/layout";
import { EXPORT_SOURCE_GROUPS, type ExportSource } from "@/export/export-sources";
import { groupBy } from "@/utils/collections";
import { buildStressBusiness } from "@dev/screenshots/stress-business";
import { createStandInFiles } from "@dev/stand-ins/stand-in-files";
import { createStandInPrint } from "@dev/stand-ins/stand-in-print";
import { openTestDatabase } from "@test/storage/test-database";

import type { DocumentSample } from "../sample";

/** Exports `source` from the business with long names and large amounts. */
async function renderList(source: ExportSource): Promise<PrintableDocument> {
  const database = await openTestDatabase();
  const recordsByEntity = groupBy(buildStressBusiness().records, ({ entity }) => entity);
  await database.write(async (tx) => {
    for (const [entity, records] of recordsByEntity) await writeRecords(tx, entity, records);
  });

  const files = createStandInFiles();
  const print = createStandInPrint(files);
  await source.createFile(
    {
      reader: database.reader,
      readImage: async () => undefined,
      files,
      print,
      control: { signal: new AbortController().signal, onProgress: () => {} },
    },
    "pdf",
  );
  await database.close();
  return print.createdDocuments[0];
}

export const samples: DocumentSample[] = EXPORT_SOURCE_GROUPS.flatMap(({ sources }) =>
  sources.map((source) => ({
    name: `list-${source.title.toLowerCase().replaceAll(" ", "-")}`,
    render: () => renderList(source),
  })),
);
