import { dailyTime, timeEntries } from "@/database/schema/time";
import { splitTimeEntry } from "@/domain/schedule/time-entries";

import type { Projection } from "./projection";
import { insertRows } from "./projection-rows";
import { defineSourceQuery } from "./source-query";

const findTimeEntries = defineSourceQuery("timeEntry");

export const dailyTimeProjection: Projection = {
  keyColumns: [timeEntries.id],
  rebuildColumn: timeEntries.id,
  outputColumns: [dailyTime.timeEntryId],
  async writeRows(tx, timeEntryIds) {
    const entries = await findTimeEntries(tx, timeEntryIds);
    const rows = entries.flatMap(({ id, data }) =>
      splitTimeEntry(data).map(({ date, minutes, laborCents }) => ({
        timeEntryId: id,
        date,
        billable: data.billable,
        minutes,
        laborCents,
      })),
    );
    await insertRows(tx, dailyTime, rows);
  },
};
