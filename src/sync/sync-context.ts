import type { ApiClient } from "@/api/api-client";
import type { Database } from "@/database/database";

/** All that a sync step touches. The clock is the database's. */
export interface SyncContext {
  database: Database;
  apiClient: ApiClient;
}
