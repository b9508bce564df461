import { randomInt } from "node:crypto";

import { Router } from "express";
import { z } from "zod";

import {
  assertEmailAvailable,
  authenticateRequest,
  credentialsSchema,
  revokeSession,
  startSession,
  validateEmail,
  validateNewPassword,
  verifyCredentials,
} from "./auth";
import { HttpError } from "./http-error";
import type { BackendState, Session } from "./state";

const RESET_CODE_LENGTH = 8;
const MAX_RESET_ATTEMPT_COUNT = 5;

const resetCodeRequestSchema = credentialsSchema.pick({ email: true });
const resetRequestSchema = credentialsSchema.extend({ code: z.string() });
const emailChangeSchema = z.object({
  currentPassword: z.string(),
  newEmail: credentialsSchema.shape.email,
});
const passwordChangeSchema = z.object({ currentPassword: z.string(), newPassword: z.string() });
const deleteRequestSchema = credentialsSchema.pick({ password: true });

function listActiveSessions({ account }: Session): Session[] {
  return account.sessions.filter(({ isRevoked }) => !isRevoked);
}

export function createAccountRouter(state: BackendState): Router {
  const router = Router();

  router.post("/auth/password-reset/request", (request, response) => {
    const account = state.accountsByEmail.get(resetCodeRequestSchema.parse(request.body).email);
    if (account) {
      const code = String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, "0");
      account.passwordReset = { code, attemptCount: 0 };
      state.sentMail.push({
        recipient: account.email,
        subject: "Your Jackstand reset code",
        text: code,
      });
    }
    response.status(204).end();
  });

  router.post("/auth/password-reset/confirm", (request, response) => {
    const { email, code, password, deviceName } = resetRequestSchema.parse(request.body);
    validateNewPassword(password);
    const account = state.accountsByEmail.get(email);
    const reset = account?.passwordReset;
    if (reset) {
      reset.attemptCount += 1;
    }
    if (!account || reset?.code !== code || reset.attemptCount > MAX_RESET_ATTEMPT_COUNT) {
      throw new HttpError(400, "invalid_reset_code", "code is incorrect, expired or used");
    }
    account.password = password;
    account.passwordReset = undefined;
    account.sessions.forEach(revokeSession);
    state.failedLoginCounts.delete(email);
    response.json(startSession(state, account, deviceName));
  });

  router.put("/auth/email", (request, response) => {
    const { account } = authenticateRequest(state, request);
    const { currentPassword, newEmail } = emailChangeSchema.parse(request.body);
    validateEmail(newEmail);
    verifyCredentials(state, account.email, currentPassword);
    if (newEmail !== account.email) {
      assertEmailAvailable(state, newEmail);
    }
    state.accountsByEmail.delete(account.email);
    state.accountsByEmail.set(newEmail, account);
    account.email = newEmail;
    account.passwordReset = undefined;
    response.status(204).end();
  });

  router.put("/auth/password", (request, response) => {
    const session = authenticateRequest(state, request);
    const { currentPassword, newPassword } = passwordChangeSchema.parse(request.body);
    validateNewPassword(newPassword);
    const account = verifyCredentials(state, session.account.email, currentPassword);
    account.password = newPassword;
    account.passwordReset = undefined;
    account.sessions.filter((other) => other !== session).forEach(revokeSession);
    response.status(204).end();
  });

  router.get("/auth/sessions", (request, response) => {
    const session = authenticateRequest(state, request);
    const sessions = listActiveSessions(session).map(({ id, deviceName, createdAt }) => ({
      id,
      deviceName,
      createdAt,
      lastActiveAt: createdAt,
      isCurrent: id === session.id,
    }));
    response.json({ sessions });
  });

  router.delete("/auth/sessions/:id", (request, response) => {
    listActiveSessions(authenticateRequest(state, request))
      .filter(({ id }) => id === request.params.id)
      .forEach(revokeSession);
    response.status(204).end();
  });

  router.post("/auth/account/delete", (request, response) => {
    const { account } = authenticateRequest(state, request);
    verifyCredentials(state, account.email, deleteRequestSchema.parse(request.body).password);
    account.sessions.forEach(revokeSession);
    state.accountsByEmail.delete(account.email);
    response.status(204).end();
  });

  return router;
}
