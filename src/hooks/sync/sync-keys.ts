export const syncKeys = {
  lastSyncedAt: ["sync", "lastSyncedAt"],
  unsyncedCounts: ["sync", "unsyncedCounts"],
  rejectedRecords: ["sync", "rejectedRecords"],
} as const;
