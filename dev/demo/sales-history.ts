import type { JobType, LineItem, PaymentMethod } from "@/domain/entities";

import { buildInvoiceData } from "./billing";
import {
  createDemoRecord,
  type DemoRecord,
  getDemoDate,
  getDemoId,
  getDemoTimestamp,
} from "./demo-record";
import { buildJobData } from "./jobs";
import { buildLaborLine, buildPartLine, SERVICE_CALL } from "./line-items";
import type { DemoVehicleKey } from "./vehicles";

interface PastService {
  title: string;
  type: JobType;
  hours: string;
  part: LineItem;
  /** Each repeat of the service is for the next of these. */
  vehicleKeys: DemoVehicleKey[];
}

const SERVICES: PastService[] = [
  {
    title: "Front struts",
    type: "standard",
    hours: "2.5",
    part: buildPartLine("Strut assembly", "2", 18900, 12400),
    vehicleKeys: [
      "joseTacoma",
      "hannahCx5",
      "benGolf",
      "waltLesabre",
      "aishaPrius",
      "noraXc60",
      "tomMustang",
    ],
  },
  {
    title: "Sliding door repair",
    type: "fleet_service",
    hours: "2",
    part: buildPartLine("Door roller", "2", 7400, 4300),
    vehicleKeys: [
      "harborVan1",
      "northsideVan1",
      "harborVan2",
      "harborVan3",
      "northsideVan2",
      "harborVan4",
    ],
  },
  {
    title: "Starter replacement",
    type: "custom",
    hours: "1.5",
    part: buildPartLine("Starter motor", "1", 23900, 15800),
    vehicleKeys: [
      "waltLesabre",
      "tomMustang",
      "marcusAltima",
      "joseTacoma",
      "benGolf",
      "hannahCx5",
      "noraXc60",
    ],
  },
  {
    title: "Headlight bulbs",
    type: "standard",
    hours: "0.5",
    part: buildPartLine("Headlight bulb", "2", 2900, 1500),
    vehicleKeys: ["aishaPrius", "foodBankTruck", "graceTelluride", "marcusAltima"],
  },
  {
    title: "Wheel bearing",
    type: "custom",
    hours: "2",
    part: buildPartLine("Hub assembly", "1", 16900, 10500),
    vehicleKeys: ["noraXc60", "benGolf", "aishaPrius", "hannahCx5", "tomMustang", "waltLesabre"],
  },
];

/** Days before today, latest first. Denser in recent weeks, so that a week's chart has several bars. */
const DAYS_AGO = [
  1, 1, 2, 3, 4, 8, 9, 10, 11, 17, 24, 29, 33, 37, 45, 58, 66, 79, 88, 104, 121, 137, 150, 166, 183,
  199, 214, 236, 255, 278, 301, 330, 352, 367, 370,
];

/** History counts down from here, below every other demo invoice. */
const LATEST_INVOICE_NUMBER = 1000;
const METHODS: PaymentMethod[] = ["card", "cash", "card", "check"];

function buildPaidJob(daysAgo: number, index: number): DemoRecord[] {
  const { title, type, hours, part, vehicleKeys } = SERVICES[index % SERVICES.length];
  const repeatIndex = Math.floor(index / SERVICES.length);
  const key = `history${index}`;
  const visit = {
    vehicleKeys: [vehicleKeys[repeatIndex % vehicleKeys.length]],
    dayOffset: -daysAgo,
  };
  const time = index % 2 === 0 ? "07:00" : "17:00";
  const createdAt = getDemoTimestamp(-daysAgo, time);
  const invoice = buildInvoiceData({
    ...visit,
    number: `INV-${String(LATEST_INVOICE_NUMBER - index).padStart(5, "0")}`,
    lineItems: [buildLaborLine(title, hours), part, SERVICE_CALL],
  });
  const payment = {
    invoiceId: getDemoId("invoice", key),
    amountCents: invoice.totalCents,
    method: METHODS[index % METHODS.length],
    date: getDemoDate(-daysAgo),
  };

  return [
    createDemoRecord(
      "job",
      key,
      buildJobData({ ...visit, title, type, time, status: "completed" }),
      createdAt,
    ),
    createDemoRecord("invoice", key, { ...invoice, jobId: getDemoId("job", key) }, createdAt),
    createDemoRecord("payment", key, payment, createdAt),
  ];
}

/** A year of finished jobs, each paid in full on its day. */
export function buildDemoSalesHistory(): DemoRecord[] {
  return DAYS_AGO.flatMap(buildPaidJob);
}
