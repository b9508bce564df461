import { createRemoteApprovalSchema } from "../quote-schema";

describe("createRemoteApprovalSchema", () => {
  const schema = createRemoteApprovalSchema("2026-03-31", "2026-03-10");
  const values = {
    signerName: "Dana Ruiz",
    phone: "555",
    email: "dana@example.com",
    date: "2026-03-10",
    time: "09:00",
    amountCents: "72",
  };

  it("rejects an invalid phone number for an approval by phone", () => {
    const { error } = schema.safeParse({ ...values, method: "phone" });

    expect(error.issues).toMatchObject([{ path: ["phone"] }]);
  });

  it("ignores the hidden phone number for an approval by e-mail", () => {
    const approval = schema.parse({ ...values, method: "email" });

    expect(approval.signerContact).toBe("dana@example.com");
  });
});
