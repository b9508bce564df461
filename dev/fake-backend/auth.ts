import { randomUUID } from "node:crypto";

import { type Request, Router } from "express";
import { z } from "zod";

import type { SessionTokens } from "@/api/api-types";

import { UNAUTHORIZED_CLOSE_CODE } from "./events";
import { HttpError } from "./http-error";
import type { Account, BackendState, Session } from "./state";

const MIN_PASSWORD_LENGTH = 8;
const MAX_FAILED_LOGIN_COUNT = 10;

export const credentialsSchema = z.object({
  email: z.string().trim().toLowerCase(),
  password: z.string(),
  deviceName: z.string().optional(),
});
const refreshRequestSchema = z.object({ refreshToken: z.string() });

export function createAuthRouter(state: BackendState): Router {
  const router = Router();

  router.post("/auth/register", (request, response) => {
    const { email, password, deviceName } = credentialsSchema.parse(request.body);
    const account = createAccount(state, email, password);
    response.status(201).json(startSession(state, account, deviceName));
  });

  router.post("/auth/login", (request, response) => {
    const { email, password, deviceName } = credentialsSchema.parse(request.body);
    response.json(startSession(state, verifyCredentials(state, email, password), deviceName));
  });

  router.post("/auth/refresh", (request, response) => {
    const { refreshToken } = refreshRequestSchema.parse(request.body);
    response.json(rotateRefreshToken(state, refreshToken));
  });

  router.post("/auth/logout", (request, response) => {
    revokeSession(authenticateRequest(state, request));
    response.status(204).end();
  });

  return router;
}

export function authenticateRequest(state: BackendState, request: Request): Session {
  const sessionToken = request.get("Authorization")?.replace("Bearer ", "") ?? "";
  const session = state.sessionsBySessionToken.get(sessionToken);
  if (!session || session.isRevoked) {
    throw new HttpError(401, "unauthorized", "The session token is missing or invalid");
  }
  return session;
}

export function revokeSession(session: Session): void {
  session.isRevoked = true;
  session.sockets.forEach((socket) => socket.close(UNAUTHORIZED_CLOSE_CODE));
}

export function verifyCredentials(state: BackendState, email: string, password: string): Account {
  const failedLoginCount = state.failedLoginCounts.get(email) ?? 0;
  if (failedLoginCount >= MAX_FAILED_LOGIN_COUNT) {
    throw new HttpError(429, "rate_limited", "rate limit exceeded");
  }
  const account = state.accountsByEmail.get(email);
  if (account?.password !== password) {
    state.failedLoginCounts.set(email, failedLoginCount + 1);
    throw new HttpError(401, "invalid_credentials", "email or password is incorrect");
  }
  state.failedLoginCounts.delete(email);
  return account;
}

export function validateNewPassword(password: string): void {
  if (password.length < MIN_PASSWORD_LENGTH) {
    const message = `password must have at least ${MIN_PASSWORD_LENGTH} characters`;
    throw new HttpError(400, "invalid_password", message);
  }
}

export function validateEmail(email: string): void {
  if (!z.email().safeParse(email).success) {
    throw new HttpError(400, "invalid_email", "email is not a valid address");
  }
}

export function assertEmailAvailable(state: BackendState, email: string): void {
  if (state.accountsByEmail.has(email)) {
    throw new HttpError(409, "email_taken", "email is already registered");
  }
}

function createAccount(state: BackendState, email: string, password: string): Account {
  validateEmail(email);
  validateNewPassword(password);
  assertEmailAvailable(state, email);
  const account: Account = {
    id: randomUUID(),
    email,
    password,
    sessions: [],
    mediaFiles: new Map(),
    records: new Map(),
    lastSequence: 0,
    writeTokens: [randomUUID()],
    nextNumbers: { invoice: 1, quote: 1 },
    lastReservedNumbers: { invoice: 0, quote: 0 },
    merchantStatus: "not_connected",
  };
  state.accountsByEmail.set(email, account);
  return account;
}

export function startSession(
  state: BackendState,
  account: Account,
  deviceName?: string,
): SessionTokens {
  const session: Session = {
    id: randomUUID(),
    account,
    deviceName,
    createdAt: new Date().toISOString(),
    sockets: new Set(),
    refreshToken: randomUUID(),
    isRevoked: false,
  };
  account.sessions.push(session);
  return issueTokens(state, session);
}

function rotateRefreshToken(state: BackendState, refreshToken: string): SessionTokens {
  const session = state.sessionsByRefreshToken.get(refreshToken);
  if (!session || session.isRevoked) {
    throw new HttpError(401, "unauthorized", "refreshToken is invalid");
  }
  if (refreshToken !== session.refreshToken && refreshToken !== session.previousRefreshToken) {
    revokeSession(session);
    throw new HttpError(401, "unauthorized", "refreshToken was reused");
  }
  if (refreshToken === session.previousRefreshToken) {
    state.sessionsByRefreshToken.delete(session.refreshToken);
  }
  session.previousRefreshToken = refreshToken;
  session.refreshToken = randomUUID();
  return issueTokens(state, session);
}

function issueTokens(state: BackendState, session: Session): SessionTokens {
  const sessionToken = randomUUID();
  state.sessionsBySessionToken.set(sessionToken, session);
  state.sessionsByRefreshToken.set(session.refreshToken, session);
  return { accountId: session.account.id, sessionToken, refreshToken: session.refreshToken };
}
