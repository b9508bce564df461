import type { Database } from "@/database/database";
import { DEMO_CLIENTS_CSV, DEMO_PARTS_CSV } from "@dev/demo/spreadsheets";
import { importCsv, planCsv } from "@test/actions/import-actions";
import { openTestDatabase } from "@test/storage/test-database";

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
});
afterEach(() => database.close());

describe("clients", () => {
  const planClients = (...lines: string[]) => planCsv(database, "clients", lines.join("\n"));

  it("joins the parts of a name and of an address", async () => {
    const { records } = await planClients(
      "LAST NAME,FIRST NAME,STREET,CITY,STATE,ZIP",
      "Ruiz,Dana,4 Elm St,Boston,MA,2134",
    );

    expect(records.client).toMatchObject([
      { data: { name: "Dana Ruiz", address: "4 Elm St, Boston, MA 02134" } },
    ]);
  });

  it("gives one client the vehicles of several rows", async () => {
    const { records } = await planClients(
      "Name,Phone,Vehicle",
      "Dana Ruiz,(916) 555-0142,2019 Honda CR-V",
      '"RUIZ, DANA",+1 916 555 0142,2016 Land Rover LR4',
    );

    const clientId = records.client?.[0].id;
    expect(records.vehicle).toMatchObject([
      { data: { clientId, make: "Honda" } },
      { data: { clientId, make: "Land Rover", model: "LR4" } },
    ]);
  });

  it("says when it gives a vehicle to the client of the row above", async () => {
    const { rows } = await planClients(
      "Name,Vehicle",
      "Dana Ruiz,2019 Honda CR-V",
      ",2015 Ford Focus",
    );

    expect(rows[1]).toMatchObject({
      status: "warning",
      messages: ["Added to Dana Ruiz, from the row above."],
    });
  });

  it("keeps apart namesakes with different phone numbers", async () => {
    const { records } = await planClients(
      "Name,Phone",
      "John Smith,555-0101",
      "John Smith,555-0102",
    );

    expect(records.client).toHaveLength(2);
  });

  it("refuses a row that could belong to either of two namesakes", async () => {
    const { rows } = await planClients(
      "Name,Phone,Vehicle",
      "John Smith,555-0101,",
      "John Smith,555-0102,",
      "John Smith,,2015 Ford Focus",
    );

    expect(rows[2].status).toBe("invalid");
  });

  it("keeps apart a fleet's identical vans by their unit numbers", async () => {
    const { rows } = await planClients(
      "Company,Vehicle,Unit",
      "Harbor,2020 Ford Transit,1",
      "Harbor,2020 Ford Transit,2",
      "Harbor,2020 Ford Transit,2",
    );

    expect(rows.map(({ messages }) => messages)).toEqual([[], [], ["Same vehicle as row 3."]]);
  });

  it("adds nothing from a file that was already imported", async () => {
    await importCsv(database, "clients", DEMO_CLIENTS_CSV);

    expect((await planClients(DEMO_CLIENTS_CSV)).records).toEqual({ client: [], vehicle: [] });
  });

  it("adds a new vehicle to an existing client", async () => {
    await importCsv(database, "clients", "Name\nJosé Muñoz");

    const { records } = await planClients("Name,Vehicle", "Jose Munoz,2015 Ford Focus");

    expect(records).toMatchObject({ client: [], vehicle: [{ data: { model: "Focus" } }] });
  });

  it("moves an invalid VIN into the vehicle's notes", async () => {
    const { records } = await planClients("Name,Vehicle,VIN", "Dana,2015 Ford Focus,1FADP3");

    expect(records.vehicle).toMatchObject([{ data: { vin: undefined, notes: "VIN: 1FADP3" } }]);
  });

  it("keeps further phone numbers in the notes", async () => {
    const { records } = await planClients(
      "Name,Phone Numbers",
      "Dana,Phone: 555-0101 Mobile: 555-0102",
    );

    expect(records.client).toMatchObject([
      { data: { phone: "555-0101", notes: "Phone Numbers: 555-0102" } },
    ]);
  });

  it("warns about an exemption without a tax ID", async () => {
    const { rows } = await planClients("Name,Tax exempt", "Grace Church,yes");

    expect(rows[0].messages).toEqual(["A tax-exempt client needs a tax ID. Added as taxable."]);
  });

  it("refuses a row that an unquoted comma has shifted", async () => {
    const { rows } = await planClients("Name,Phone,Notes", "Mia,555-0101,", "Ruiz, Dana,555-0102,");

    expect(rows[1]).toMatchObject({
      status: "invalid",
      messages: [expect.stringContaining("more cells")],
    });
  });
});

describe("parts", () => {
  const planParts = (...lines: string[]) => planCsv(database, "parts", lines.join("\n"));

  it.each([
    ["$1,250", "9", 125000],
    ["1,250", "9.50", 125000],
    ["1 250.00 USD", "9", 125000],
    ["1.250,00", "9", 125000],
    ["1.250", "9,50", 125000],
    ["1.250", "9.50", 125],
    ["$ -", "9", 0],
  ])("reads the cost %s beside the price %s", async (cost, price, unitCostCents) => {
    const { records } = await planParts("Name;Cost;Price", `Belt;${cost};${price}`);

    expect(records.part).toMatchObject([{ data: { unitCostCents } }]);
  });

  it("refuses a number that could be thousands or a decimal", async () => {
    const { rows } = await planParts("Name;Cost", "Belt;1.250");

    expect(rows[0]).toMatchObject({
      status: "invalid",
      messages: ["Cost “1.250” could be thousands or a decimal. Write it like 1250 or 1.25."],
    });
  });

  it.each(["-45.00", "(45.00)", "$ (45.00)"])("refuses the negative cost %s", async (cost) => {
    const { rows } = await planParts("Name,Cost", `Core,${cost}`);

    expect(rows[0].messages).toEqual([`Cost “${cost}”: Enter $0.00 or more.`]);
  });

  it("prices a part without a price at the usual markup", async () => {
    const { records } = await planParts("Name,Cost", "Belt,10.00");

    expect(records.part).toMatchObject([{ data: { unitPriceCents: 1300 } }]);
  });

  it("matches parts by part number, whatever their names", async () => {
    const { rows } = await planParts(
      "Name,SKU,Cost,Price",
      "Filter,PH-7317,4,9",
      "Oil filter,ph7317,4,9",
      "Filter,PH-3614,4,9",
    );

    expect(rows.map(({ status }) => status)).toEqual(["ready", "duplicate", "ready"]);
  });

  it("tells a totals row from a part named Total", async () => {
    const { rows } = await planParts("Name,Cost,Price", "Total 5W-30,4,9", "TOTAL,4,9");

    expect(rows.map(({ status }) => status)).toEqual(["ready", "invalid"]);
  });

  it("creates each supplier once", async () => {
    const { records } = await planParts(DEMO_PARTS_CSV);

    expect(records.supplier?.map(({ data }) => data.name)).toEqual([
      "Valley Auto Supply",
      "Delta Drivetrain",
    ]);
  });
});
