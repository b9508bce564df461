import { renderInspectionReport } from "@/documents/inspections/inspection-document";
import { DEMO_CLIENTS } from "@dev/demo/clients";
import { getDemoId } from "@dev/demo/demo-record";
import { BRAKE_VISIT_NOTES, BRAKE_VISIT_RESULTS, buildDemoItems } from "@dev/demo/inspections";
import { DEMO_VEHICLES } from "@dev/demo/vehicles";
import { PICTURE_NAMES } from "@dev/pictures/pictures";

import { type DocumentSample, SAMPLE_BUSINESS } from "../sample";

const VEHICLE = DEMO_VEHICLES.danaCrv;

const ITEMS = buildDemoItems(BRAKE_VISIT_RESULTS).map((item) => ({
  ...item,
  photos: item.photoIds.map((id) => ({
    id,
    remoteId: PICTURE_NAMES.find((name) => getDemoId("photo", name) === id),
  })),
}));

export const samples: DocumentSample[] = [
  {
    name: "inspection",
    render: () =>
      renderInspectionReport({
        date: "2027-01-08",
        business: SAMPLE_BUSINESS,
        client: DEMO_CLIENTS[VEHICLE.clientKey],
        vehicle: { ...VEHICLE, vehicleId: "" },
        items: ITEMS,
        notes: BRAKE_VISIT_NOTES,
      }),
  },
];
