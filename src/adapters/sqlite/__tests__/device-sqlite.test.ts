import { openDatabaseAsync } from "expo-sqlite";

import { openNodeSqlite } from "@test/storage/node-sqlite";

import { openDeviceDatabase } from "../device-sqlite";

const mockConnection = openNodeSqlite(":memory:");

jest.mock("expo-sqlite", () => ({
  openDatabaseAsync: jest.fn(async () => ({ execAsync: mockConnection.executeScript })),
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
