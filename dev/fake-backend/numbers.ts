import { Router } from "express";
import { z } from "zod";

import type { NextNumbers, NumberBlock } from "@/api/api-types";

import { authenticateRequest } from "./auth";
import { HttpError } from "./http-error";
import type { Account, BackendState } from "./state";

const BLOCK_SIZE = 20;

const reserveRequestSchema = z.object({ kind: z.enum(["invoice", "quote"]) });
const setNextRequestSchema = reserveRequestSchema.extend({ nextNumber: z.int().positive() });

function getNextNumbers({ nextNumbers }: Account): NextNumbers {
  return { nextInvoiceNumber: nextNumbers.invoice, nextQuoteNumber: nextNumbers.quote };
}

export function createNumbersRouter(state: BackendState): Router {
  const router = Router();

  router.get("/numbers", (request, response) => {
    response.json(getNextNumbers(authenticateRequest(state, request).account));
  });

  router.post("/numbers/reserve", (request, response) => {
    const { account } = authenticateRequest(state, request);
    const { kind } = reserveRequestSchema.parse(request.body);
    const firstNumber = account.nextNumbers[kind];
    const lastNumber = firstNumber + BLOCK_SIZE - 1;
    account.nextNumbers[kind] = lastNumber + 1;
    account.lastReservedNumbers[kind] = lastNumber;
    response.json({ firstNumber, lastNumber } satisfies NumberBlock);
  });

  router.put("/numbers/next", (request, response) => {
    const { account } = authenticateRequest(state, request);
    const { kind, nextNumber } = setNextRequestSchema.parse(request.body);
    const lastReservedNumber = account.lastReservedNumbers[kind];
    if (nextNumber <= lastReservedNumber) {
      throw new HttpError(409, "number_reserved", `nextNumber must exceed ${lastReservedNumber}`);
    }
    account.nextNumbers[kind] = nextNumber;
    response.json(getNextNumbers(account));
  });

  return router;
}
