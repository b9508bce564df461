import { dailyTime } from "@/database/schema/time";
import { splitTimeEntry } from "@/domain/schedule/time-entries";

import { insertRows } from "./projection-rows";
import { defineRecordProjection } from "./record-projection";

export const dailyTimeProjection = defineRecordProjection({
  entity: "timeEntry",
  outputColumn: dailyTime.timeEntryId,
  async writeRecordRows(tx, entries) {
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
});
