import { once } from "node:events";
import type { AddressInfo } from "node:net";

import cors from "cors";
import express, { type Express, type RequestHandler } from "express";

import { SCHEMA_VERSION } from "@/api/api-client";

import { createAuthRouter } from "./auth";
import { HttpError, sendErrorResponse } from "./http-error";
import { createNumbersRouter } from "./numbers";
import { createBackendState } from "./state";
import { applySwitches, createSwitches, createSwitchesRouter, type Switches } from "./switches";
import { createSyncRouter } from "./sync";

const LOOPBACK_HOST = "127.0.0.1";

export interface FakeBackend {
  url: string;
  /** A change takes effect with the next request. */
  switches: Switches;
  close(): Promise<void>;
}

const checkSchemaVersion: RequestHandler = (request, _response, next) => {
  if (Number(request.get("X-Schema-Version")) < SCHEMA_VERSION) {
    throw new HttpError(
      426,
      "upgrade_required",
      `X-Schema-Version must be ${SCHEMA_VERSION} or higher`,
    );
  }
  next();
};

function createApp(switches: Switches): Express {
  const state = createBackendState();
  return express()
    .use(cors(), express.json({ limit: "16mb" }))
    .use(createSwitchesRouter(switches), applySwitches(switches), checkSchemaVersion)
    .use(createAuthRouter(state), createSyncRouter(state), createNumbersRouter(state))
    .get("/health", (_request, response) => response.json({ status: "ok" }))
    .use((request) => {
      throw new HttpError(404, "not_found", `No route matches ${request.path}`);
    })
    .use(sendErrorResponse);
}

/** Serves the server's API from memory, on loopback. Port 0 takes a free port. */
export async function startFakeBackend(port = 0): Promise<FakeBackend> {
  const switches = createSwitches();
  const server = createApp(switches).listen(port, LOOPBACK_HOST);
  await once(server, "listening");

  return {
    url: `http://${LOOPBACK_HOST}:${(server.address() as AddressInfo).port}`,
    switches,
    async close() {
      server.close();
      server.closeAllConnections();
      await once(server, "close");
    },
  };
}
