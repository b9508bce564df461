import axios, { AxiosError, getAdapter } from "axios";

import type { ServerAdapter } from "@/adapters/server/server-adapter";

import type { StandInNetwork } from "./stand-in-network";

/** Fails every request while `network` is offline, as a phone without a signal does. */
export function createStandInServer(server: ServerAdapter, network: StandInNetwork): ServerAdapter {
  const sendRequest = server.httpAdapter ?? getAdapter(axios.defaults.adapter);
  return {
    ...server,
    async httpAdapter(config) {
      if (!network.isOnline()) {
        throw new AxiosError("Network Error", AxiosError.ERR_NETWORK, config);
      }
      return sendRequest(config);
    },
  };
}
