import { pullBulkPage, pullRecords } from "../sync-api";

const CAPTIVE_PORTAL_BODY = "<html>Sign in to this network</html>";

function createStubClient(body) {
  return { sendRequest: async () => body };
}

it("rejects a captive portal's answer to a pull", async () => {
  await expect(pullRecords(createStubClient(CAPTIVE_PORTAL_BODY))).rejects.toThrow("cursor");
});

it("pairs each line of a bulk page with its entity", async () => {
  const position = { cursor: "7", hasMore: true, remainingCount: 3 };
  const trailer = JSON.stringify({ entities: ["client", "job"], recordCount: 2, ...position });

  const page = await pullBulkPage(createStubClient(`[["client1"]]\n[["job1"]]\n${trailer}`));

  expect(page).toEqual({
    ...position,
    recordCount: 2,
    groups: [
      { entity: "client", rowsJson: '[["client1"]]' },
      { entity: "job", rowsJson: '[["job1"]]' },
    ],
  });
});

it.each([CAPTIVE_PORTAL_BODY, "{}", '[["client1"]]', ""])(
  "rejects the bulk page %j, which has no trailer",
  async (body) => {
    await expect(pullBulkPage(createStubClient(body))).rejects.toThrow();
  },
);
