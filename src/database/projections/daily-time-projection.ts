import { and } from "drizzle-orm";

import { isNotDeleted, isOneOf } from "@/database/conditions";
import { dailyTime, timeEntries } from "@/database/schema/time";
import { splitTimeEntry } from "@/domain/schedule/time-entries";

import type { Projection } from "./projection";
import { replaceRows } from "./replace-rows";

export const dailyTimeProjection: Projection = {
  keyColumns: [timeEntries.id],
  async refreshRows(tx, timeEntryIds) {
    const entries = await tx
      .select({ id: timeEntries.id, data: timeEntries.data })
      .from(timeEntries)
      .where(and(isOneOf(timeEntries.id, timeEntryIds), isNotDeleted(timeEntries)));
    const rows = entries.flatMap(({ id, data }) =>
      splitTimeEntry(data).map((share) => ({ ...share, timeEntryId: id, billable: data.billable })),
    );
    await replaceRows(
      tx,
      dailyTime,
      { keyColumn: dailyTime.timeEntryId, keys: timeEntryIds },
      rows,
    );
  },
};
