import { pullPage } from "../sync-api";

const position = { cursor: "7", hasMore: true, remainingCount: 3 };
const records = [{ ancestorRevisions: [], data: { notes: '] "cursor": "8" [' } }];

function pullBody(body) {
  return pullPage({ sendRequest: async () => body });
}

it.each([
  ["first", { records, ...position }],
  ["last", { ...position, records }],
])("separates the records' text when it is the %s field", async (_, response) => {
  expect(await pullBody(JSON.stringify(response))).toEqual({
    ...position,
    recordsJson: JSON.stringify(records),
  });
});

it.each(["<html>[Sign in to this network]</html>", "{}", "[]", ""])(
  "rejects the body %j, which is not a page",
  async (body) => {
    await expect(pullBody(body)).rejects.toThrow();
  },
);
