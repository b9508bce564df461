import { buildPayment } from "@test/builders/billing";

import { getDefaultRefundMethod } from "../refunds";

it("defaults a refund to the method of the latest payment", () => {
  const payments = [
    { data: buildPayment({ method: "check" }) },
    { data: buildPayment({ method: "card" }) },
    { data: buildPayment({ method: "cash", amountCents: -500 }) },
  ];

  expect(getDefaultRefundMethod(payments)).toBe("card");
});
