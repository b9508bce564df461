import type { ServerAdapter } from "./server-adapter";

export function createDeviceServer(): ServerAdapter {
  const baseUrl = process.env.EXPO_PUBLIC_API_URL;
  if (!baseUrl) {
    throw new Error("EXPO_PUBLIC_API_URL must be set to the server's base URL at build time");
  }
  return { baseUrl };
}
