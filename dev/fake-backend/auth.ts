import { randomUUID } from "node:crypto";

import { type Request, Router } from "express";
import { z } from "zod";

import type { SessionTokens } from "@/api/api-types";

import { HttpError } from "./http-error";
import type { Account, BackendState, Session } from "./state";

const MIN_PASSWORD_LENGTH = 8;

const credentialsSchema = z.object({
  email: z.string().trim().toLowerCase(),
  password: z.string(),
});
const refreshRequestSchema = z.object({ refreshToken: z.string() });

export function createAuthRouter(state: BackendState): Router {
  const router = Router();

  router.post("/auth/register", (request, response) => {
    const { email, password } = credentialsSchema.parse(request.body);
    response.status(201).json(startSession(state, createAccount(state, email, password)));
  });

  router.post("/auth/login", (request, response) => {
    const { email, password } = credentialsSchema.parse(request.body);
    const account = state.accountsByEmail.get(email);
    if (account?.password !== password) {
      throw new HttpError(401, "invalid_credentials", "email or password is incorrect");
    }
    response.json(startSession(state, account));
  });

  router.post("/auth/refresh", (request, response) => {
    const { refreshToken } = refreshRequestSchema.parse(request.body);
    response.json(rotateRefreshToken(state, refreshToken));
  });

  router.post("/auth/logout", (request, response) => {
    authenticateRequest(state, request).isRevoked = true;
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

function createAccount(state: BackendState, email: string, password: string): Account {
  if (!z.email().safeParse(email).success) {
    throw new HttpError(400, "invalid_email", "email is not a valid address");
  }
  if (password.length < MIN_PASSWORD_LENGTH) {
    const message = `password must have at least ${MIN_PASSWORD_LENGTH} characters`;
    throw new HttpError(400, "invalid_password", message);
  }
  if (state.accountsByEmail.has(email)) {
    throw new HttpError(409, "email_taken", "email is already registered");
  }
  const account: Account = {
    id: randomUUID(),
    password,
    records: new Map(),
    lastSequence: 0,
    writeTokens: [randomUUID()],
    nextNumbers: { invoice: 1, quote: 1 },
    lastReservedNumbers: { invoice: 0, quote: 0 },
  };
  state.accountsByEmail.set(email, account);
  return account;
}

function startSession(state: BackendState, account: Account): SessionTokens {
  return issueTokens(state, { account, refreshToken: randomUUID(), isRevoked: false });
}

function rotateRefreshToken(state: BackendState, refreshToken: string): SessionTokens {
  const session = state.sessionsByRefreshToken.get(refreshToken);
  if (!session || session.isRevoked) {
    throw new HttpError(401, "unauthorized", "refreshToken is invalid");
  }
  if (refreshToken !== session.refreshToken && refreshToken !== session.previousRefreshToken) {
    session.isRevoked = true;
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
