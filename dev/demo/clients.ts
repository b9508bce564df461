import type { ClientData } from "@/domain/entities";

import { createDemoRecord, type DemoRecord, getDemoTimestamp } from "./demo-record";

type DemoClient = Partial<ClientData> & Pick<ClientData, "name">;

export const DEMO_CLIENTS = {
  dana: {
    name: "Dana Ruiz",
    phone: "(512) 555-0142",
    email: "dana.ruiz@example.com",
    address: "418 Alder St, Austin, TX",
    notes: "Park in the driveway. The dog is friendly.",
  },
  lee: {
    name: "Lee Okafor",
    phone: "(512) 555-0177",
    email: "lee.okafor@example.com",
    address: "2260 Quarry Rd, Austin, TX",
  },
  mia: {
    name: "Mia Chen",
    phone: "(512) 555-0119",
    email: "mia.chen@example.com",
    address: "7 Lakeview Dr, Austin, TX",
  },
  sam: {
    name: "Sam Whitaker",
    phone: "(512) 555-0163",
    email: "sam.whitaker@example.com",
    address: "905 Juniper Ct, Austin, TX",
  },
  harbor: {
    name: "Harbor Plumbing",
    phone: "(512) 555-0108",
    email: "fleet.harbor@example.com",
    address: "310 Harbor Blvd, Austin, TX",
    type: "commercial",
    poNumber: "7731",
    notes: "Ask for Rosa at the yard. Gate code 4410.",
  },
  northside: {
    name: "Northside Couriers",
    phone: "(512) 555-0125",
    email: "dispatch.northside@example.com",
    address: "1500 Depot Rd, Austin, TX",
    type: "commercial",
  },
  foodBank: {
    name: "Riverbend Food Bank",
    phone: "(512) 555-0190",
    email: "office.riverbend@example.com",
    address: "64 Market St, Austin, TX",
    type: "commercial",
    taxExempt: true,
    taxId: "00-4417290",
  },
  priya: {
    name: "Priya Nair",
    phone: "(512) 555-0131",
    email: "priya.nair@example.com",
    address: "92 Pine Ave, Austin, TX",
  },
  colleen: {
    name: "Colleen O'Brien",
    phone: "(512) 555-0154",
    email: "colleen.obrien@example.com",
    address: "31 Sycamore Ln, Austin, TX",
  },
  jose: {
    name: "José Álvarez",
    phone: "(512) 555-0186",
    address: "1184 Orchard Way, Austin, TX",
    type: "commercial",
    company: "Álvarez Lawn",
  },
  marcus: {
    name: "Marcus Bell",
    phone: "(512) 555-0112",
    email: "marcus.bell@example.com",
    address: "550 Foothill Dr, Austin, TX",
  },
  hannah: {
    name: "Hannah Weiss",
    phone: "(512) 555-0147",
    email: "hannah.weiss@example.com",
    address: "18 Cedar Pl, Austin, TX",
  },
  tom: { name: "Tom Kowalski", phone: "(512) 555-0171", address: "7702 County Rd 9, Austin, TX" },
  aisha: {
    name: "Aisha Rahman",
    phone: "(512) 555-0104",
    email: "aisha.rahman@example.com",
    address: "240 Elm St, Apt 6, Austin, TX",
  },
  grace: {
    name: "Grace Kim",
    phone: "(512) 555-0139",
    email: "grace.kim@example.com",
    address: "83 Willow Bend, Austin, TX",
  },
  ben: {
    name: "Ben Thornton",
    phone: "(512) 555-0168",
    email: "ben.thornton@example.com",
    address: "1421 Ridge Ave, Austin, TX",
  },
  nora: {
    name: "Nora Lindqvist",
    phone: "(512) 555-0122",
    email: "nora.lindqvist@example.com",
    address: "56 Birch St, Austin, TX",
  },
  victor: {
    name: "Victor Osei",
    phone: "(512) 555-0195",
    email: "victor.osei@example.com",
    address: "309 Canal St, Austin, TX",
  },
  walt: {
    name: "Walt Jennings",
    phone: "(512) 555-0181",
    address: "12 Mill Creek Rd, Austin, TX",
    notes: "Moved out of state.",
    archivedAt: getDemoTimestamp(-45),
  },
} satisfies Record<string, DemoClient>;

export type DemoClientKey = keyof typeof DEMO_CLIENTS;

export function buildClientData(client: DemoClient): ClientData {
  return { type: "individual", taxExempt: false, notes: "", ...client };
}

export function buildDemoClients(): DemoRecord[] {
  return Object.entries(DEMO_CLIENTS).map(([key, client]) =>
    createDemoRecord("client", key, buildClientData(client), getDemoTimestamp(-400)),
  );
}
