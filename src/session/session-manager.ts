import type { QueryClient } from "@tanstack/react-query";
import { Mutex } from "async-mutex";
import { createStore, type StoreApi } from "zustand/vanilla";

import { changeEmail, deleteAccount } from "@/api/account-api";
import { createApiClient } from "@/api/api-client";
import type { ChangeEmailRequest, SessionTokens } from "@/api/api-types";
import { createSession, registerAccount, resetPassword, revokeSession } from "@/api/auth-api";
import { createTokenClient } from "@/api/authenticated-client";
import { type Database, initializeDatabase } from "@/database/database";
import { discardNumberBlocks } from "@/database/repositories/sync/number-blocks";
import { clearImportPlan, hasImportPlan } from "@/database/repositories/transfer/import-plan";
import { toLocalDate } from "@/domain/dates";
import { removeMirroredEvents } from "@/sync/calendar-mirror";
import { deleteAccountMedia } from "@/sync/media/media-paths";

import { activateSession, type ActiveSession, type SessionAdapters } from "./active-session";
import { confirmAccountSwitch } from "./confirm-account-switch";
import {
  deleteStoredSession,
  loadStoredSession,
  saveStoredSession,
  type StoredSession,
} from "./stored-session";
import { endRecording } from "./trip-recording";

export interface SignInInput {
  email: string;
  password: string;
}

export interface PasswordResetInput extends SignInInput {
  code: string;
}

export type SessionState =
  | { status: "loading" }
  | { status: "signedOut" }
  | { status: "failed"; error: unknown; retry: () => Promise<void> }
  | ({ status: "signedIn" } & ActiveSession);

/**
 * Shared by all managers: a recreated Android activity starts a new one, which must not open the
 * database until the previous one has closed it.
 */
const transitionMutex = new Mutex();

/** Owns the signed-in account's database, API client and sync. Transitions run one at a time. */
export class SessionManager {
  readonly store: StoreApi<SessionState> = createStore<SessionState>(() => ({ status: "loading" }));

  private readonly adapters: SessionAdapters;
  private readonly queryClient: QueryClient;

  constructor(adapters: SessionAdapters, queryClient: QueryClient) {
    this.adapters = adapters;
    this.queryClient = queryClient;
  }

  /** Opens the stored session, if any, without waiting for the server. */
  restoreSession(): Promise<void> {
    return transitionMutex.runExclusive(async () => {
      await this.replaceState({ status: "loading" });
      try {
        const storedSession = await loadStoredSession(this.adapters.secureStore);
        if (storedSession) {
          await this.enterSession(storedSession, await this.openDatabase(storedSession.accountId));
        } else {
          await this.replaceState({ status: "signedOut" });
        }
      } catch (error) {
        await this.replaceState({ status: "failed", error, retry: () => this.restoreSession() });
      }
    });
  }

  /** Releases the database and stops sync. The stored session stays for the next launch. */
  closeSession(): Promise<void> {
    return transitionMutex.runExclusive(() => this.replaceState({ status: "loading" }));
  }

  /** Resolves to false if the owner chooses to stay in the account that is open. */
  signIn(input: SignInInput): Promise<boolean> {
    return this.startSession(createSession, input);
  }

  async register(input: SignInInput): Promise<void> {
    await this.startSession(registerAccount, input);
  }

  /** Sets `input.password` as the new password and signs in with it. */
  async resetPassword({ code, ...input }: PasswordResetInput): Promise<void> {
    await this.startSession(
      (client, credentials) => resetPassword(client, { ...credentials, code }),
      input,
    );
  }

  changeEmail(request: ChangeEmailRequest): Promise<void> {
    return transitionMutex.runExclusive(async () => {
      const session = this.requireActiveSession();
      await changeEmail(session.apiClient, request);
      await session.saveEmail(request.newEmail);
      this.store.setState({ ...session, status: "signedIn", email: request.newEmail }, true);
    });
  }

  /** Removes the account's database, media and calendar events once the server has deleted it. */
  deleteAccount(password: string): Promise<void> {
    return transitionMutex.runExclusive(async () => {
      const session = this.requireActiveSession();
      await deleteAccount(session.apiClient, password);
      await this.stopRecording(session);
      await deleteStoredSession(this.adapters.secureStore);
      await this.replaceState({ status: "signedOut" });
      await this.adapters.deleteDatabase(session.accountId);
      await deleteAccountMedia(this.adapters.files, session.accountId);
      await removeMirroredEvents(
        this.adapters.calendar,
        session.accountId,
        toLocalDate(new Date()),
      );
    });
  }

  /** Works offline. The database file stays, so unsynced work is sent after the next sign-in. */
  signOut(): Promise<void> {
    return transitionMutex.runExclusive(async () => {
      const session = this.getActiveSession();
      if (session) {
        await this.stopRecording(session);
      }
      await deleteStoredSession(this.adapters.secureStore);
      await this.replaceState({ status: "signedOut" });
      if (session) {
        void this.revokeTokens(session.getTokens());
      }
    });
  }

  private async startSession(
    requestTokens: typeof createSession,
    { email, password }: SignInInput,
  ): Promise<boolean> {
    const { deviceName, server } = this.adapters;
    const tokens = await requestTokens(createApiClient(server), { email, password, deviceName });

    const session = this.getActiveSession();
    if (session && session.accountId !== tokens.accountId) {
      if (!(await confirmAccountSwitch(session))) {
        void this.revokeTokens(tokens);
        return false;
      }
      await this.stopRecording(session);
    }
    await this.storeSession({ email, ...tokens });
    return true;
  }

  /** Saves `storedSession` for the next launch, and makes it the active one. */
  private storeSession(storedSession: StoredSession): Promise<void> {
    const { accountId } = storedSession;
    return transitionMutex.runExclusive(async () => {
      const session = this.getActiveSession();
      const isSameAccount = session?.accountId === accountId;
      const database = isSameAccount ? session.database : await this.openDatabase(accountId);
      try {
        // The file may come from a backup, whose numbers have been used since.
        await database.write(discardNumberBlocks);
        await saveStoredSession(this.adapters.secureStore, storedSession);
      } catch (error) {
        if (!isSameAccount) {
          await database.close();
        }
        throw error;
      }
      await this.enterSession(storedSession, database);
    });
  }

  private enterSession(storedSession: StoredSession, database: Database): Promise<void> {
    const session = activateSession(this.adapters, storedSession, database);
    return this.replaceState({ status: "signedIn", ...session });
  }

  /** Publishes `nextState`, and releases what the previous session holds and it does not reuse. */
  private async replaceState(nextState: SessionState): Promise<void> {
    const previous = this.getActiveSession();
    const nextDatabase = nextState.status === "signedIn" ? nextState.database : undefined;
    const isLeavingAccount = previous !== undefined && previous.database !== nextDatabase;

    await previous?.disconnect();
    if (isLeavingAccount) {
      this.queryClient.clear();
    }
    this.store.setState(nextState, true);
    if (isLeavingAccount) {
      await previous.database.close();
    }
  }

  /** Saves the running trip. Tracking stops even if that fails: it must not outlive the session. */
  private async stopRecording({ database }: ActiveSession): Promise<void> {
    const { adapters } = this;
    await endRecording({ adapters, database }).catch(() => adapters.location.stopTracking());
  }

  private getActiveSession(): ActiveSession | undefined {
    const state = this.store.getState();
    return state.status === "signedIn" ? state : undefined;
  }

  private requireActiveSession(): ActiveSession {
    const session = this.getActiveSession();
    if (!session) {
      throw new Error(`Expected session status "signedIn", got "${this.store.getState().status}"`);
    }
    return session;
  }

  private async openDatabase(accountId: string): Promise<Database> {
    const connection = await this.adapters.openDatabase(accountId);
    const database = await initializeDatabase(connection, { createId: this.adapters.createId });
    // An app that is killed during an import's preview leaves the plan behind.
    if (await hasImportPlan(database.reader)) {
      // A failure must not block the launch. The next launch tries again.
      await database.write(clearImportPlan).catch(() => undefined);
    }
    return database;
  }

  private async revokeTokens(tokens: SessionTokens): Promise<void> {
    const client = createApiClient(this.adapters.server);
    try {
      await revokeSession(createTokenClient(client, tokens));
    } catch {
      // The device no longer holds the tokens, so nothing can use the session that stays open.
    }
  }
}
