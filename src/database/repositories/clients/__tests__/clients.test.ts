import { RuleError } from "@/domain/rule-error";
import { buildInvoice } from "@test/builders/billing";
import { buildClient } from "@test/builders/clients";
import { buildVehicle } from "@test/builders/vehicles";
import { setUpDatabase } from "@test/fixtures/database-fixture";
import { FIRST_PAGE } from "@test/storage/test-database";

import {
  archiveClient,
  deleteClient,
  findClientDetail,
  hasClients,
  listClients,
  restoreClient,
} from "../clients";

const database = setUpDatabase();

function createClient(overrides = {}) {
  return database.createRecord("client", buildClient(overrides));
}

function createVehicle(overrides) {
  return database.createRecord("vehicle", buildVehicle(overrides));
}

function createInvoice(clientId) {
  return database.createRecord("invoice", buildInvoice({ clientId }));
}

async function listNames(filter = {}, page = FIRST_PAGE) {
  const clients = await listClients(database.reader, filter, page);
  return clients.map(({ data }) => data.name);
}

describe("listClients", () => {
  it("orders by name, ignoring case and accents", async () => {
    for (const name of ["Zoe", "eva", "Émile", "Adam"]) await createClient({ name });

    expect(await listNames()).toEqual(["Adam", "Émile", "eva", "Zoe"]);
  });

  it("returns only the requested page", async () => {
    for (const name of ["Adam", "Bea", "Cal"]) await createClient({ name });

    expect(await listNames({}, { limit: 1, offset: 1 })).toEqual(["Bea"]);
  });

  it("filters by type", async () => {
    await createClient({ name: "Dana Ruiz" });
    await createClient({ name: "Harbor Plumbing", type: "commercial" });

    expect(await listNames({ type: "commercial" })).toEqual(["Harbor Plumbing"]);
  });
});

describe("client search", () => {
  let client;
  let vehicle;

  beforeEach(async () => {
    await createClient({ name: "Lee Park", phone: "737-444-0177" });
    client = await createClient({
      name: "José O'Brien",
      company: "100% Lawn_Care",
      phone: "(512) 555-0142",
    });
    vehicle = await createVehicle({
      clientId: client.id,
      plate: "8KJT 204",
      vin: "1HGCM82633A004352",
    });
  });

  it.each([
    ["a name without its accent", "jose"],
    ["an accented name in upper case", "JOSÉ"],
    ["a straight apostrophe", "O'Brien"],
    ["a curly apostrophe", "O’Brien"],
    ["words in another order", "brien jos"],
    ["a company", "lawn"],
    ["a percent sign", "%"],
    ["an underscore", "_"],
    ["phone digits", "5125550142"],
    ["a dotted phone number", "512.555.0142"],
    ["a phone number with its country code", "+1 (512) 555-0142"],
    ["an E.164 phone number", "+15125550142"],
    ["a plate without its space", "8kjt204"],
    ["a hyphenated plate", "8KJT-204"],
    ["the end of a VIN", "a004352"],
    ["a name and a vehicle", "jose accord"],
  ])("matches %s", async (_description, search) => {
    expect(await listNames({ search })).toEqual(["José O'Brien"]);
  });

  it.each([
    ["Łukasz", "lukasz"],
    ["Đặng", "dang"],
    ["Søren", "soren"],
  ])("matches %s without the stroke", async (name, search) => {
    await createClient({ name });

    expect(await listNames({ search })).toEqual([name]);
  });

  it.each(["*", "?", "[aeiou]"])("does not treat %s as a wildcard", async (search) => {
    expect(await listNames({ search })).toEqual([]);
  });

  it("requires every term to match", async () => {
    expect(await listNames({ search: "jose park" })).toEqual([]);
  });

  it("stops matching a plate after it is edited", async () => {
    await database.updateRecord("vehicle", vehicle.id, { plate: "NEW123" });

    expect(await listNames({ search: "8KJT204" })).toEqual([]);
  });

  it("ignores a deleted vehicle", async () => {
    await database.deleteRecord("vehicle", vehicle.id);

    expect(await listNames({ search: "8KJT204" })).toEqual([]);
  });

  it("features the matching vehicle of a fleet", async () => {
    await createVehicle({ clientId: client.id, plate: "OTHER1" });

    const [result] = await listClients(database.reader, { search: "8KJT204" }, FIRST_PAGE);

    expect(result).toMatchObject({ vehicleCount: 2, featuredVehicle: { id: vehicle.id } });
  });

  it("matches a vehicle that was stored before its client", async () => {
    await createVehicle({ clientId: "late-client", plate: "EARLY1" });
    await database.createRecord("client", buildClient({ name: "Mia" }), "late-client");

    expect(await listNames({ search: "early1" })).toEqual(["Mia"]);
  });
});

describe("deleting and archiving", () => {
  let clientId;

  beforeEach(async () => {
    ({ id: clientId } = await createClient({ name: "Dana Ruiz" }));
  });

  it.each([{}, { isArchived: true }])("omits a deleted client from the list %j", async (filter) => {
    await database.write((tx) => deleteClient(tx, clientId));

    expect(await listNames(filter)).toEqual([]);
  });

  it("has no clients once the only one is deleted", async () => {
    await database.write((tx) => deleteClient(tx, clientId));

    expect(await hasClients(database.reader)).toBe(false);
  });

  it("refuses to delete a client with invoices", async () => {
    await createInvoice(clientId);

    await expect(database.write((tx) => deleteClient(tx, clientId))).rejects.toThrow(RuleError);
  });

  it("moves an archived client to the archived list", async () => {
    await database.write((tx) => archiveClient(tx, clientId));

    expect(await listNames()).toEqual([]);
    expect(await listNames({ isArchived: true })).toEqual(["Dana Ruiz"]);
  });

  it("reads a deleted client as archived once an invoice arrives", async () => {
    await database.write((tx) => deleteClient(tx, clientId));
    await createInvoice(clientId);

    expect(await listNames({ isArchived: true })).toEqual(["Dana Ruiz"]);
    expect(await findClientDetail(database.reader, clientId)).toMatchObject({ status: "archived" });
  });

  it.each([
    ["archived", archiveClient],
    ["deleted", deleteClient],
  ])("restores a client that was %s", async (_status, removeClient) => {
    await database.write((tx) => removeClient(tx, clientId));

    await database.write((tx) => restoreClient(tx, clientId));

    expect(await listNames()).toEqual(["Dana Ruiz"]);
  });
});
