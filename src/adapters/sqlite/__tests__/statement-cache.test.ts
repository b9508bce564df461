import {
  cacheStatements,
  MAX_CACHED_PARAMETER_LENGTH,
  MAX_CACHED_STATEMENT_COUNT,
} from "../statement-cache";

let execute;
let prepareStatement;
let finalizedStatements;
let executeStatement;

beforeEach(() => {
  finalizedStatements = [];
  execute = jest.fn().mockResolvedValue([]);
  prepareStatement = jest.fn(async (statement) => ({
    execute,
    finalize: async () => void finalizedStatements.push(statement),
  }));
  executeStatement = cacheStatements(prepareStatement);
});

async function fillCache() {
  for (let index = 0; index < MAX_CACHED_STATEMENT_COUNT; index++) {
    await executeStatement(`select ${index}`, []);
  }
}

it("prepares a repeated statement once", async () => {
  await executeStatement("select ?", [1]);
  await executeStatement("select ?", [2]);

  expect(prepareStatement).toHaveBeenCalledTimes(1);
});

it("finalizes the least recently used statement when the cache is full", async () => {
  await fillCache();
  await executeStatement("select 0", []);

  await executeStatement("select 'new'", []);

  expect(finalizedStatements).toEqual(["select 1"]);
});

it("prepares an evicted statement again", async () => {
  await fillCache();
  await executeStatement("select 'new'", []);

  await executeStatement("select 0", []);

  expect(prepareStatement).toHaveBeenLastCalledWith("select 0");
});

it("finalizes a statement whose parameters exceed the length limit", async () => {
  await executeStatement("select ?, ?", ["x".repeat(MAX_CACHED_PARAMETER_LENGTH), "x"]);

  expect(finalizedStatements).toEqual(["select ?, ?"]);
});

describe("when a cached statement fails", () => {
  beforeEach(async () => {
    await executeStatement("select 1", []);
    execute.mockRejectedValueOnce(new Error("Out of memory"));
    await expect(executeStatement("select 1", [])).rejects.toThrow("Out of memory");
  });

  it("finalizes it", () => {
    expect(finalizedStatements).toEqual(["select 1"]);
  });

  it("prepares it again for its next use", async () => {
    await executeStatement("select 1", []);

    expect(prepareStatement).toHaveBeenCalledTimes(2);
  });
});
