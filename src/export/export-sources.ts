import type { SharedFile } from "@/adapters/share/share-adapter";
import type { Reader } from "@/database/database";
import { type DateRange, toLocalDate } from "@/domain/dates";
import type { ExportFormat } from "@/domain/transfer/exports";

import { exportAllRecords, type ExportContext, exportTable } from "./export-files";
import { countExportRows, type ExportRow, type ExportTable } from "./export-table";
import { countAllRecords } from "./json-writer";
import { clientExportTable, vehicleExportTable } from "./tables/clients";
import { expenseExportTable } from "./tables/expenses";
import {
  partExportTable,
  purchaseExportTable,
  stockCountExportTable,
  supplierExportTable,
} from "./tables/inventory";
import { invoiceExportTable } from "./tables/invoices";
import {
  inspectionExportTable,
  jobExportTable,
  jobPartExportTable,
  photoExportTable,
  taskExportTable,
  timelineExportTable,
} from "./tables/jobs";
import { invoiceLineExportTable, quoteLineExportTable } from "./tables/line-items";
import {
  maintenanceRecordExportTable,
  odometerReadingExportTable,
  reminderExportTable,
  scanExportTable,
} from "./tables/maintenance";
import { sentMessageExportTable } from "./tables/messages";
import {
  mileageRateExportTable,
  serviceVehicleExportTable,
  yearlyOdometerExportTable,
} from "./tables/mileage";
import { paymentLinkExportTable } from "./tables/payment-links";
import { paymentExportTable } from "./tables/payments";
import { quoteExportTable } from "./tables/quotes";
import { appointmentExportTable, timeEntryExportTable, tripExportTable } from "./tables/schedule";
import { blueprintExportTable, maintenanceTemplateExportTable } from "./tables/templates";

/** One choice on the Export screen. It hides the row type of its table. */
export interface ExportSource {
  title: string;
  /** The singular name of the records that are counted and that a date range selects. */
  noun: string;
  /** Says which date a range applies to, where that is not obvious. */
  dateHint?: string;
  countRecords(reader: Reader, range?: DateRange): Promise<number>;
  createFile(context: ExportContext, format: ExportFormat, range?: DateRange): Promise<SharedFile>;
}

const CREATION_DATE_HINT = "By the date added";
const JOB_DATE_HINT = "By the date of the job";

function defineSource<Row extends ExportRow>(
  table: ExportTable<Row>,
  noun: string,
  dateHint?: string,
): ExportSource {
  return {
    title: table.title,
    noun,
    dateHint: table.recordTable ? CREATION_DATE_HINT : dateHint,
    countRecords: (reader, range) => countExportRows(reader, { table, range }),
    createFile: (context, format, range) => exportTable(context, { table, range }, format),
  };
}

/** Always JSON, and always every date. */
export const ALL_RECORDS_SOURCE: ExportSource = {
  title: "Everything",
  noun: "record",
  countRecords: countAllRecords,
  createFile: (context) => exportAllRecords(context, toLocalDate(new Date())),
};

export const INVOICE_SOURCE = defineSource(invoiceExportTable, "invoice");

export const EXPORT_SOURCE_GROUPS: { title: string; sources: ExportSource[] }[] = [
  {
    title: "Money",
    sources: [
      INVOICE_SOURCE,
      defineSource(invoiceLineExportTable, "invoice"),
      defineSource(paymentExportTable, "payment"),
      defineSource(paymentLinkExportTable, "link"),
      defineSource(quoteExportTable, "quote"),
      defineSource(quoteLineExportTable, "quote"),
      defineSource(expenseExportTable, "expense"),
    ],
  },
  {
    title: "Mileage",
    sources: [
      defineSource(tripExportTable, "trip"),
      defineSource(serviceVehicleExportTable, "vehicle", CREATION_DATE_HINT),
      defineSource(yearlyOdometerExportTable, "record", CREATION_DATE_HINT),
      defineSource(mileageRateExportTable, "rate", CREATION_DATE_HINT),
    ],
  },
  {
    title: "Clients and vehicles",
    sources: [
      defineSource(clientExportTable, "client"),
      defineSource(vehicleExportTable, "vehicle"),
      defineSource(maintenanceRecordExportTable, "service"),
      defineSource(reminderExportTable, "reminder", "By the date of the last service"),
      defineSource(scanExportTable, "scan"),
      defineSource(odometerReadingExportTable, "reading"),
      defineSource(sentMessageExportTable, "message"),
    ],
  },
  {
    title: "Work",
    sources: [
      defineSource(jobExportTable, "job"),
      defineSource(taskExportTable, "job", JOB_DATE_HINT),
      defineSource(timelineExportTable, "job", JOB_DATE_HINT),
      defineSource(jobPartExportTable, "job", JOB_DATE_HINT),
      defineSource(photoExportTable, "job", JOB_DATE_HINT),
      defineSource(inspectionExportTable, "job", JOB_DATE_HINT),
      defineSource(timeEntryExportTable, "record"),
      defineSource(appointmentExportTable, "appointment"),
    ],
  },
  {
    title: "Inventory",
    sources: [
      defineSource(partExportTable, "part"),
      defineSource(supplierExportTable, "supplier"),
      defineSource(purchaseExportTable, "purchase"),
      defineSource(stockCountExportTable, "count"),
    ],
  },
  {
    title: "Templates",
    sources: [
      defineSource(blueprintExportTable, "blueprint"),
      defineSource(maintenanceTemplateExportTable, "template"),
    ],
  },
];
