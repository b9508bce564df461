import { QueryClientProvider } from "@tanstack/react-query";
import { screen, waitFor } from "@testing-library/react-native";

import { JOB_TAB_OPTIONS } from "@/components/jobs/job-tabs";
import { writeRecords } from "@/database/records";
import { groupBy } from "@/utils/collections";
import { buildDemoBusiness } from "@dev/demo/demo-business";
import { getDemoDate } from "@dev/demo/demo-record";
import { listAccessibilityViolations } from "@test/app/accessibility-audit";
import { renderApp } from "@test/app/render-app";

import { TabNavigator } from "../tab-navigator";

/** One test loads the modules of every screen. */
const ALL_SCREENS_TIMEOUT_MS = 480_000;

const demoRecordsByEntity = groupBy(buildDemoBusiness().records, (record) => record.entity);
const getFirstRecord = (entity) => demoRecordsByEntity.get(entity)[0];
const getIdParams = (entity) => ({ [`${entity}Id`]: getFirstRecord(entity).id });

function listRouteParams(routeName) {
  const { jobId, vehicleId } = getFirstRecord("inspection").data;
  const photo = getFirstRecord("photo");
  const scanId = getFirstRecord("diagnosticScan").id;
  const range = { startDate: getDemoDate(-30), endDate: getDemoDate(0) };
  const paramsByRouteName = {
    AppointmentForm: {},
    BlueprintDetail: getIdParams("blueprint"),
    BlueprintForm: getIdParams("blueprint"),
    ClientDetail: getIdParams("client"),
    ClientForm: {},
    ClientPayment: getIdParams("client"),
    ConflictDetail: { conflictId: "missing" },
    Conflicts: { filter: "unreviewed" },
    ExpenseForm: getIdParams("expense"),
    FleetVehicle: { jobId, vehicleId },
    ForgotPassword: { email: "" },
    ImageViewer: { remoteId: photo.data.remoteId, title: "Receipt" },
    Inspection: { jobId, vehicleId },
    InvoiceDetail: getIdParams("invoice"),
    InvoiceEditor: getIdParams("invoice"),
    JobDetail: JOB_TAB_OPTIONS.map(({ value }) => ({ jobId: photo.data.jobId, tab: value })),
    JobForm: getIdParams("job"),
    MaintenanceRecords: { vehicleId },
    MessageTemplateForm: { kind: "payment_reminder" },
    NumberingSettings: { kind: "invoice" },
    ObdScan: { vehicleId },
    OdometerHistory: { vehicleId },
    PartDetail: getIdParams("part"),
    PartForm: {},
    PhotoComparison: { jobId: photo.data.jobId },
    PhotoViewer: { jobId: photo.data.jobId, photoId: photo.id },
    QuoteDetail: getIdParams("quote"),
    QuoteEditor: getIdParams("quote"),
    QuoteSignature: getIdParams("quote"),
    ResetPassword: { email: "owner@example.com" },
    Route: {},
    SalesEntries: {
      title: "Revenue",
      filter: { basis: "payment", range, measure: "revenueCents" },
    },
    ScanDetail: { scanId },
    ScanEdit: { scanId },
    ScanEntry: { vehicleId },
    ScanHistory: { vehicleId },
    Statement: getIdParams("client"),
    SupplierDetail: getIdParams("supplier"),
    SyncQueue: { syncState: "pending" },
    Tabs: ["Today", "Jobs", "Clients", "Billing", "More"].map((tab) => ({ screen: tab })),
    TripForm: getIdParams("trip"),
    VehicleDetail: { vehicleId },
    VehicleForm: getIdParams("client"),
    VehicleInspections: { vehicleId },
  };
  return [paramsByRouteName[routeName]].flat();
}

async function seedDemoBusiness(tx) {
  for (const [entity, records] of demoRecordsByEntity) await writeRecords(tx, entity, records);
}

/** Fails if the screen throws, as it does when `listRouteParams` lacks its required params. */
async function showRoute(navigation, route) {
  const queryClient = screen.UNSAFE_getByType(QueryClientProvider).props.client;
  const key = JSON.stringify(route);
  navigation.reset({ routes: [{ ...route, key }] });
  await waitFor(() => {
    const routeElements = screen.UNSAFE_root.findAll(({ props }) => props.route?.key === key);
    if (routeElements.length === 0) throw new Error(`Route ${key} is not rendered`);
    expect(queryClient.isFetching()).toBe(0);
    expect(screen.queryAllByLabelText("Loading").length).toBe(0);
  });
}

it(
  "exposes every control of every screen to a screen reader",
  async () => {
    await renderApp({ online: false, seed: seedDemoBusiness });
    await screen.findByRole("tab", { name: "Today" });
    const { navigation } = screen.UNSAFE_getByType(TabNavigator).props;
    const violations = new Set();

    for (const name of navigation.getState().routeNames) {
      for (const params of listRouteParams(name)) {
        await showRoute(navigation, { name, params });
        listAccessibilityViolations().forEach((text) => violations.add(`${name}: ${text}`));
      }
    }

    expect([...violations]).toEqual([]);
  },
  ALL_SCREENS_TIMEOUT_MS,
);
