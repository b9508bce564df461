import { createHash } from "node:crypto";

import { Router } from "express";
import multer from "multer";
import { v5 as createUuidV5 } from "uuid";
import { z } from "zod";

import { authenticateRequest } from "./auth";
import { HttpError } from "./http-error";
import type { BackendState } from "./state";

const MAX_FILE_BYTES = 10 * 1024 * 1024;
const MAX_ID_COUNT = 1000;
const IMAGE_SIGNATURES = [
  { contentType: "image/jpeg", hexPrefix: "ffd8ff" },
  { contentType: "image/png", hexPrefix: "89504e470d0a1a0a" },
];

const uploadQuerySchema = z.object({ remoteId: z.guid().optional() });
const missingRequestSchema = z.object({ remoteIds: z.array(z.guid()) });

function detectContentType(bytes: Buffer): string {
  const header = bytes.toString("hex", 0, 8);
  const signature = IMAGE_SIGNATURES.find(({ hexPrefix }) => header.startsWith(hexPrefix));
  if (!signature) {
    throw new HttpError(415, "unsupported_media_type", "file must be a JPEG or PNG image");
  }
  return signature.contentType;
}

export function createMediaRouter(state: BackendState): Router {
  const router = Router();
  const parseUpload = multer({ limits: { fileSize: MAX_FILE_BYTES } }).single("file");

  router.post("/media", parseUpload, (request, response) => {
    const { account } = authenticateRequest(state, request);
    if (!request.file) {
      throw new HttpError(400, "invalid_request", "multipart field file is required");
    }
    const bytes = request.file.buffer;
    const contentType = detectContentType(bytes);
    const remoteId =
      uploadQuerySchema.parse(request.query).remoteId ??
      createUuidV5(createHash("sha256").update(bytes).digest(), account.id);
    if (!account.mediaFiles.has(remoteId)) {
      account.mediaFiles.set(remoteId, { contentType, bytes });
    }
    response.json({ remoteId });
  });

  router.post("/media/missing", (request, response) => {
    const { account } = authenticateRequest(state, request);
    const { remoteIds } = missingRequestSchema.parse(request.body);
    if (remoteIds.length > MAX_ID_COUNT) {
      const message = `remoteIds must have at most ${MAX_ID_COUNT} items`;
      throw new HttpError(413, "payload_too_large", message);
    }
    response.json({ remoteIds: remoteIds.filter((id) => !account.mediaFiles.has(id)) });
  });

  router.get("/media/:id", (request, response) => {
    const { account } = authenticateRequest(state, request);
    const file = account.mediaFiles.get(request.params.id);
    if (!file) {
      throw new HttpError(404, "not_found", `media file ${request.params.id} does not exist`);
    }
    response.type(file.contentType).send(file.bytes);
  });

  return router;
}
