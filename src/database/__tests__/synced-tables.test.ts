import { getTableName, sql } from "drizzle-orm";

import { createRecord, findRecord } from "@/database/records";
import { IS_UNSYNCED } from "@/database/schema/record-columns";
import { syncedTables } from "@/database/schema/synced-tables";
import { buildDataByEntity } from "@test/builders/all-entities";
import { openTestDatabase } from "@test/storage/test-database";

const dataByEntity = buildDataByEntity();
let database;

beforeAll(async () => {
  database = await openTestDatabase();
});

afterAll(() => database.close());

describe.each(Object.entries(syncedTables))("the %s table", (entity, table) => {
  it("returns the data that was stored", async () => {
    const { id } = await database.write((tx) => createRecord(tx, entity, dataByEntity[entity]));

    const record = await findRecord(database.reader, entity, id);

    expect(record.data).toEqual(dataByEntity[entity]);
  });

  it("finds unsynced rows through an index", async () => {
    const plan = await database.reader.all(
      sql`explain query plan select * from ${table} where ${sql.raw(IS_UNSYNCED)}`,
    );

    expect(JSON.stringify(plan)).toContain(`USING INDEX ${getTableName(table)}_unsynced`);
  });
});
