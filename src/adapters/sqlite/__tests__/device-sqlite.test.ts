import { openDatabaseAsync } from "expo-sqlite";

import { openNodeSqlite } from "@test/storage/node-sqlite";

import { openDeviceDatabase } from "../device-sqlite";

const mockConnection = openNodeSqlite(":memory:");
const mockStatement = { executeForRawResultAsync: jest.fn(), finalizeAsync: jest.fn() };

jest.mock("expo-sqlite", () => ({
  openDatabaseAsync: jest.fn(async () => ({
    execAsync: mockConnection.executeScript,
    prepareAsync: async () => mockStatement,
  })),
}));

afterAll(() => mockConnection.close());

it("opens a native connection that no other handle shares", async () => {
  await openDeviceDatabase("a1");

  expect(openDatabaseAsync).toHaveBeenCalledWith("account-a1.db", { useNewConnection: true });
});

it("sets a timeout for a lock that another connection holds", async () => {
  await mockConnection.executeScript("PRAGMA busy_timeout = 0");

  await openDeviceDatabase("a1");

  expect(await mockConnection.executeStatement("PRAGMA busy_timeout", [])).toEqual([[5000]]);
});

it("returns the rows for a statement's parameters", async () => {
  mockStatement.executeForRawResultAsync.mockImplementation(async (parameters) => ({
    getAllAsync: async () => [parameters],
  }));
  const connection = await openDeviceDatabase("a1");

  expect(await connection.executeStatement("select ?", [7])).toEqual([[7]]);
});

it("reports a statement's error, not that of finalizing it", async () => {
  mockStatement.executeForRawResultAsync.mockRejectedValue(new Error("Disk is full"));
  mockStatement.finalizeAsync.mockRejectedValue(new Error("Cannot finalize"));
  const connection = await openDeviceDatabase("a1");

  await expect(connection.executeStatement("select 1", [])).rejects.toThrow("Disk is full");
});
