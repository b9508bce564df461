import type { ApiClient } from "./api-client";
import type {
  ChangeEmailRequest,
  ChangePasswordRequest,
  DeviceSession,
  DeviceSessionList,
} from "./api-types";

export async function changeEmail(client: ApiClient, request: ChangeEmailRequest): Promise<void> {
  await client.sendRequest({ method: "PUT", url: "/auth/email", data: request });
}

export async function changePassword(
  client: ApiClient,
  request: ChangePasswordRequest,
): Promise<void> {
  await client.sendRequest({ method: "PUT", url: "/auth/password", data: request });
}

export async function listDeviceSessions(client: ApiClient): Promise<DeviceSession[]> {
  const body = await client.sendRequest<DeviceSessionList>({
    method: "GET",
    url: "/auth/sessions",
  });
  return body.sessions;
}

export async function revokeDeviceSession(client: ApiClient, sessionId: string): Promise<void> {
  await client.sendRequest({ method: "DELETE", url: `/auth/sessions/${sessionId}` });
}

export async function deleteAccount(client: ApiClient, password: string): Promise<void> {
  await client.sendRequest({ method: "POST", url: "/auth/account/delete", data: { password } });
}
