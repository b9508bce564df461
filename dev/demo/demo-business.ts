import { buildDemoAppointments } from "./appointments";
import { buildDemoBilling } from "./billing";
import { buildDemoClients } from "./clients";
import type { AccountContent } from "./demo-account";
import { buildDemoExpenses } from "./expenses";
import { buildDemoInspections } from "./inspections";
import { buildDemoInventory } from "./inventory";
import { DEMO_NEXT_INVOICE_NUMBER } from "./invoices";
import { buildDemoJobWork } from "./job-work";
import { buildDemoJobs } from "./jobs";
import { buildDemoMaintenance } from "./maintenance";
import { buildDemoMessages } from "./messages";
import { buildDemoMileage } from "./mileage";
import { buildDemoPhotos } from "./photos";
import { buildDemoQuotes, DEMO_NEXT_QUOTE_NUMBER } from "./quotes";
import { buildDemoSalesHistory } from "./sales-history";
import { buildDemoScans } from "./scans";
import { buildDemoSettings } from "./settings";
import { buildDemoBlueprints } from "./templates";
import { buildDemoVehicles } from "./vehicles";

export function buildDemoBusiness(): AccountContent {
  return {
    records: [
      ...buildDemoSettings(),
      ...buildDemoClients(),
      ...buildDemoVehicles(),
      ...buildDemoJobs(),
      ...buildDemoBilling(),
      ...buildDemoExpenses(),
      ...buildDemoPhotos(),
      ...buildDemoInventory(),
      ...buildDemoBlueprints(),
      ...buildDemoQuotes(),
      ...buildDemoMessages(),
      ...buildDemoJobWork(),
      ...buildDemoInspections(),
      ...buildDemoScans(),
      ...buildDemoMaintenance(),
      ...buildDemoMileage(),
      ...buildDemoAppointments(),
      ...buildDemoSalesHistory(),
    ],
    nextNumbers: [
      { kind: "invoice", nextNumber: DEMO_NEXT_INVOICE_NUMBER },
      { kind: "quote", nextNumber: DEMO_NEXT_QUOTE_NUMBER },
    ],
  };
}
