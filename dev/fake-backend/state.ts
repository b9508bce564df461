import type { WebSocket } from "ws";

import type { NumberKind } from "@/api/api-types";
import type { MerchantStatus } from "@/api/payments-api";
import type { SyncRecord } from "@/domain/records";
import type { ReceivedMail } from "@dev/stack/mail-catcher";

export interface Account {
  id: string;
  email: string;
  password: string;
  passwordReset?: { code: string; attemptCount: number };
  sessions: Session[];
  /** By remote id. */
  mediaFiles: Map<string, { contentType: string; bytes: Buffer }>;
  /** By record id, in ascending order of `sequence`. */
  records: Map<string, { record: SyncRecord; sequence: number }>;
  lastSequence: number;
  /** One random token per write transaction, oldest first. */
  writeTokens: string[];
  nextNumbers: Record<NumberKind, number>;
  lastReservedNumbers: Record<NumberKind, number>;
  merchantStatus: MerchantStatus;
}

export interface Session {
  id: string;
  account: Account;
  deviceName?: string;
  createdAt: string;
  sockets: Set<WebSocket>;
  refreshToken: string;
  /** Stays valid until `refreshToken` is used, so that a lost response signs no one out. */
  previousRefreshToken?: string;
  isRevoked: boolean;
}

export interface BackendState {
  accountsByEmail: Map<string, Account>;
  sessionsBySessionToken: Map<string, Session>;
  sessionsByRefreshToken: Map<string, Session>;
  /** By e-mail address. */
  failedLoginCounts: Map<string, number>;
  /** By account id. */
  partSearchCounts: Map<string, number>;
  sentMail: ReceivedMail[];
}

export function createBackendState(): BackendState {
  return {
    accountsByEmail: new Map(),
    sessionsBySessionToken: new Map(),
    sessionsByRefreshToken: new Map(),
    failedLoginCounts: new Map(),
    partSearchCounts: new Map(),
    sentMail: [],
  };
}
