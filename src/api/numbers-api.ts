import type { ApiClient } from "./api-client";
import type { NextNumbers, NumberBlock, NumberKind, SetNextNumberRequest } from "./api-types";

export function reserveNumbers(client: ApiClient, kind: NumberKind): Promise<NumberBlock> {
  return client.sendRequest({ method: "POST", url: "/numbers/reserve", data: { kind } });
}

export function getNextNumbers(client: ApiClient): Promise<NextNumbers> {
  return client.sendRequest({ method: "GET", url: "/numbers" });
}

export function setNextNumber(
  client: ApiClient,
  request: SetNextNumberRequest,
): Promise<NextNumbers> {
  return client.sendRequest({ method: "PUT", url: "/numbers/next", data: request });
}
