import cors from "cors";
import express, { type Express, type RequestHandler } from "express";

import { SCHEMA_VERSION } from "@/api/api-client";
import { listenOnLoopback } from "@dev/stack/loopback-server";
import type { ReceivedMail } from "@dev/stack/mail-catcher";

import { createAccountRouter } from "./account";
import { createAuthRouter } from "./auth";
import { serveEvents } from "./events";
import { HttpError, sendErrorResponse } from "./http-error";
import { createMediaRouter } from "./media";
import { createNumbersRouter } from "./numbers";
import { createPartsRouter } from "./parts";
import { createPaymentsRouter } from "./payments";
import { type BackendState, createBackendState } from "./state";
import { applySwitches, createSwitches, createSwitchesRouter, type Switches } from "./switches";
import { createSyncRouter } from "./sync";

export interface FakeBackend {
  url: string;
  /** A change takes effect with the next request. */
  switches: Switches;
  state: BackendState;
  /** Oldest first. */
  sentMail: ReceivedMail[];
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

function createApp(state: BackendState, switches: Switches): Express {
  return express()
    .use(cors(), express.json({ limit: "16mb" }))
    .use(createSwitchesRouter(switches), applySwitches(switches), checkSchemaVersion)
    .use(createAuthRouter(state), createSyncRouter(state), createNumbersRouter(state))
    .use(createPartsRouter(state, switches), createPaymentsRouter(state, switches))
    .use(createAccountRouter(state), createMediaRouter(state))
    .get("/health", (_request, response) => response.json({ status: "ok" }))
    .use((request) => {
      throw new HttpError(404, "not_found", `No route matches ${request.path}`);
    })
    .use(sendErrorResponse);
}

/** Serves the server's API from memory, on loopback. Port 0 takes a free port. */
export async function startFakeBackend(port = 0): Promise<FakeBackend> {
  const switches = createSwitches();
  const state = createBackendState();
  const { server, url, close } = await listenOnLoopback(createApp(state, switches), port);
  const dropSockets = serveEvents(server, state, switches);

  return {
    url,
    switches,
    state,
    sentMail: state.sentMail,
    async close() {
      dropSockets();
      await close();
    },
  };
}
