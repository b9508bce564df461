import {
  changeEmail,
  changePassword,
  deleteAccount,
  listDeviceSessions,
  revokeDeviceSession,
} from "@/api/account-api";
import { type ApiClient, createApiClient } from "@/api/api-client";
import {
  createSession,
  refreshSession,
  registerAccount,
  requestResetCode,
  resetPassword,
} from "@/api/auth-api";
import { type ApiAccount, buildCredentials, registerApiAccount } from "@test/sync/api-account";
import { waitUntil } from "@test/wait-until";

import { describeBackends } from "./describe-backends";

const NEW_PASSWORD = "a-new-password";
const UNAUTHORIZED = { status: 401, code: "unauthorized" };
const INVALID_CREDENTIALS = { status: 401, code: "invalid_credentials" };
const INVALID_RESET_CODE = { status: 400, code: "invalid_reset_code" };

describeBackends((getUrl, getSentMail) => {
  let client: ApiClient;
  let account: ApiAccount;
  beforeEach(async () => {
    client = createApiClient({ baseUrl: getUrl() });
    account = await registerApiAccount(getUrl());
  });

  function signIn(overrides = {}) {
    return createSession(client, { ...account.credentials, ...overrides });
  }

  describe("password reset", () => {
    async function receiveResetCode() {
      const { email } = account.credentials;
      await requestResetCode(client, email);
      const mail = await waitUntil(() =>
        getSentMail().find(({ recipient }) => recipient === email),
      );
      return /\d{8}/.exec(mail.text)[0];
    }

    function submitCode(code: string) {
      return resetPassword(client, { ...account.credentials, code, password: NEW_PASSWORD });
    }

    it("sets the new password with the mailed code", async () => {
      await submitCode(await receiveResetCode());

      expect((await signIn({ password: NEW_PASSWORD })).accountId).toBe(account.tokens.accountId);
    });

    it("revokes the earlier sessions", async () => {
      await submitCode(await receiveResetCode());

      await expect(listDeviceSessions(account.apiClient)).rejects.toMatchObject(UNAUTHORIZED);
    });

    it("accepts a code once", async () => {
      const code = await receiveResetCode();
      await submitCode(code);

      await expect(submitCode(code)).rejects.toMatchObject(INVALID_RESET_CODE);
    });

    it("refuses the correct code after five incorrect ones", async () => {
      const code = await receiveResetCode();
      await Promise.allSettled(Array.from({ length: 5 }, () => submitCode("incorrect")));

      await expect(submitCode(code)).rejects.toMatchObject(INVALID_RESET_CODE);
    });

    it("answers a request for an unknown e-mail like any other", async () => {
      await expect(requestResetCode(client, buildCredentials().email)).resolves.toBeUndefined();
    });
  });

  describe("e-mail change", () => {
    function submitChange(newEmail: string, currentPassword = account.credentials.password) {
      return changeEmail(account.apiClient, { currentPassword, newEmail });
    }

    it("replaces the e-mail", async () => {
      const { email } = buildCredentials();

      await submitChange(email);

      await expect(signIn()).rejects.toMatchObject(INVALID_CREDENTIALS);
      expect((await signIn({ email })).accountId).toBe(account.tokens.accountId);
    });

    it("requires the current password", async () => {
      await expect(submitChange(buildCredentials().email, "incorrect")).rejects.toMatchObject(
        INVALID_CREDENTIALS,
      );
    });

    it("rejects a malformed e-mail", async () => {
      await expect(submitChange("not an address")).rejects.toMatchObject({
        status: 400,
        code: "invalid_email",
      });
    });

    it("rejects the e-mail of another account", async () => {
      const { credentials } = await registerApiAccount(getUrl());

      await expect(submitChange(credentials.email)).rejects.toMatchObject({
        status: 409,
        code: "email_taken",
      });
    });

    it("accepts a repeated request", async () => {
      const { email } = buildCredentials();
      await submitChange(email);

      await expect(submitChange(email)).resolves.toBeUndefined();
    });

    it("keeps the other sessions", async () => {
      await signIn();

      await submitChange(buildCredentials().email);

      expect(await listDeviceSessions(account.apiClient)).toHaveLength(2);
    });
  });

  describe("password change", () => {
    function submitChange(currentPassword = account.credentials.password) {
      return changePassword(account.apiClient, { currentPassword, newPassword: NEW_PASSWORD });
    }

    it("replaces the password", async () => {
      await submitChange();

      await expect(signIn()).rejects.toMatchObject(INVALID_CREDENTIALS);
      expect((await signIn({ password: NEW_PASSWORD })).accountId).toBe(account.tokens.accountId);
    });

    it("requires the current password", async () => {
      await expect(submitChange("incorrect")).rejects.toMatchObject(INVALID_CREDENTIALS);
    });

    it("leaves only the calling session", async () => {
      await signIn();

      await submitChange();

      expect(await listDeviceSessions(account.apiClient)).toMatchObject([{ isCurrent: true }]);
    });
  });

  describe("devices", () => {
    it("revokes a listed session", async () => {
      const { refreshToken } = await signIn({ deviceName: "Van tablet" });
      const sessions = await listDeviceSessions(account.apiClient);
      const tablet = sessions.find(({ deviceName }) => deviceName === "Van tablet");

      await revokeDeviceSession(account.apiClient, tablet.id);

      await expect(refreshSession(client, refreshToken)).rejects.toMatchObject(UNAUTHORIZED);
    });

    it("does not let another account revoke a session", async () => {
      const otherAccount = await registerApiAccount(getUrl());
      const [session] = await listDeviceSessions(account.apiClient);

      await revokeDeviceSession(otherAccount.apiClient, session.id);

      expect(await listDeviceSessions(account.apiClient)).toEqual([session]);
    });
  });

  describe("deletion", () => {
    it("requires the password", async () => {
      await expect(deleteAccount(account.apiClient, "incorrect")).rejects.toMatchObject(
        INVALID_CREDENTIALS,
      );
    });

    it("revokes the account's sessions", async () => {
      await deleteAccount(account.apiClient, account.credentials.password);

      await expect(listDeviceSessions(account.apiClient)).rejects.toMatchObject(UNAUTHORIZED);
    });

    it("frees the e-mail for a new account", async () => {
      await deleteAccount(account.apiClient, account.credentials.password);

      const { accountId } = await registerAccount(client, account.credentials);

      expect(accountId).not.toBe(account.tokens.accountId);
    });
  });

  it.each([
    ["a registered", {}],
    ["an unknown", { email: buildCredentials().email }],
  ])("limits %s e-mail to ten failed sign-ins", async (_name, overrides) => {
    await Promise.allSettled(
      Array.from({ length: 10 }, () => signIn({ ...overrides, password: "incorrect" })),
    );

    await expect(signIn(overrides)).rejects.toMatchObject({ status: 429, code: "rate_limited" });
  });
});
