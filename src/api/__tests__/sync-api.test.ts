import { pullBulkPage, pullRecords } from "../sync-api";

const CAPTIVE_PORTAL_BODY = "<html>Sign in to this network</html>";

function createStubClient(body) {
  return { sendRequest: async () => body };
}

it("rejects a captive portal's answer to a pull", async () => {
  await expect(pullRecords(createStubClient(CAPTIVE_PORTAL_BODY))).rejects.toThrow("cursor");
});

it("groups the lines of a bulk page by entity", async () => {
  const position = { cursor: "7", hasMore: true, remainingCount: 3 };
  const trailer = JSON.stringify({
    lineEntities: ["client", "job", "client"],
    recordCount: 3,
    ...position,
  });

  const page = await pullBulkPage(
    createStubClient(`{"client1":{}}\n{"job1":{}}\n{"client2":{}}\n${trailer}`),
  );

  expect(page).toEqual({
    ...position,
    recordCount: 3,
    groups: [
      { entity: "client", lines: ['{"client1":{}}', '{"client2":{}}'] },
      { entity: "job", lines: ['{"job1":{}}'] },
    ],
  });
});

it.each([CAPTIVE_PORTAL_BODY, "{}", '{"client1":{}}', ""])(
  "rejects the bulk page %j, which has no trailer",
  async (body) => {
    await expect(pullBulkPage(createStubClient(body))).rejects.toThrow();
  },
);
