import type { ApiClient } from "@/api/api-client";
import { getNextNumbers, reserveNumbers, setNextNumber } from "@/api/numbers-api";
import { registerApiAccount } from "@test/sync/api-account";

import { describeBackends } from "./describe-backends";

describeBackends((getUrl) => {
  let apiClient: ApiClient;
  beforeEach(async () => {
    ({ apiClient } = await registerApiAccount(getUrl()));
  });

  it("reserves separate blocks of 20 for concurrent requests", async () => {
    const blocks = await Promise.all([
      reserveNumbers(apiClient, "invoice"),
      reserveNumbers(apiClient, "invoice"),
    ]);

    expect(blocks).toContainEqual({ firstNumber: 1, lastNumber: 20 });
    expect(blocks).toContainEqual({ firstNumber: 21, lastNumber: 40 });
  });

  it("counts invoices and quotes separately", async () => {
    await reserveNumbers(apiClient, "invoice");

    expect(await getNextNumbers(apiClient)).toEqual({ nextInvoiceNumber: 21, nextQuoteNumber: 1 });
  });

  it("starts the next block at the number that was set", async () => {
    await setNextNumber(apiClient, { kind: "invoice", nextNumber: 1001 });

    expect(await reserveNumbers(apiClient, "invoice")).toEqual({
      firstNumber: 1001,
      lastNumber: 1020,
    });
  });

  it("lowers a next number that no device has reserved", async () => {
    await setNextNumber(apiClient, { kind: "invoice", nextNumber: 5000 });

    const nextNumbers = await setNextNumber(apiClient, { kind: "invoice", nextNumber: 500 });

    expect(nextNumbers.nextInvoiceNumber).toBe(500);
  });

  it("refuses a next number inside a reserved block", async () => {
    await reserveNumbers(apiClient, "invoice");

    await expect(
      setNextNumber(apiClient, { kind: "invoice", nextNumber: 20 }),
    ).rejects.toMatchObject({ status: 409, code: "number_reserved" });
  });

  it("refuses a next number below 1", async () => {
    await expect(
      setNextNumber(apiClient, { kind: "invoice", nextNumber: 0 }),
    ).rejects.toMatchObject({ status: 400, code: "invalid_request" });
  });
});
