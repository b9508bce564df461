import { calculateSubtotalCents } from "@/domain/document-totals";
import type { Blueprint, MaintenanceTemplate } from "@/domain/entities";
import type { ExportTable } from "@/export/export-table";

import { defineRowsByName } from "./row-sources";

export const maintenanceTemplateExportTable: ExportTable<MaintenanceTemplate> = {
  title: "Maintenance templates",
  columns: [
    { header: "Name", kind: "text", getValue: ({ data }) => data.name },
    { header: "Service", kind: "text", getValue: ({ data }) => data.service },
    { header: "Miles", kind: "decimal", getValue: ({ data }) => data.intervalMiles },
    { header: "Days", kind: "decimal", getValue: ({ data }) => data.intervalDays },
  ],
  ...defineRowsByName("maintenanceTemplate"),
};

export const blueprintExportTable: ExportTable<Blueprint> = {
  title: "Blueprints",
  columns: [
    { header: "Title", kind: "text", getValue: ({ data }) => data.title },
    { header: "Steps", kind: "text", getValue: ({ data }) => data.steps.join("; ") },
    { header: "Minutes", kind: "decimal", getValue: ({ data }) => data.durationMinutes },
    {
      header: "Flat rate",
      kind: "money",
      getValue: ({ data }) => calculateSubtotalCents(data.lineItems),
    },
    { header: "Notes", kind: "text", getValue: ({ data }) => data.notesHtml },
  ],
  pdfHeaders: ["Title", "Steps", "Minutes", "Flat rate"],
  ...defineRowsByName("blueprint"),
};
