import type { NumberKind } from "@/api/api-types";
import type { SyncRecord } from "@/domain/records";

export interface Account {
  id: string;
  password: string;
  /** By record id, in ascending order of `sequence`. */
  records: Map<string, { record: SyncRecord; sequence: number }>;
  lastSequence: number;
  /** One random token per write transaction, oldest first. */
  writeTokens: string[];
  nextNumbers: Record<NumberKind, number>;
  lastReservedNumbers: Record<NumberKind, number>;
}

export interface Session {
  account: Account;
  refreshToken: string;
  /** Stays valid until `refreshToken` is used, so that a lost response signs no one out. */
  previousRefreshToken?: string;
  isRevoked: boolean;
}

export interface BackendState {
  accountsByEmail: Map<string, Account>;
  sessionsBySessionToken: Map<string, Session>;
  sessionsByRefreshToken: Map<string, Session>;
}

export function createBackendState(): BackendState {
  return {
    accountsByEmail: new Map(),
    sessionsBySessionToken: new Map(),
    sessionsByRefreshToken: new Map(),
  };
}
