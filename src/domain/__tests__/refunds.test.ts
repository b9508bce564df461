import { getDefaultRefundMethod } from "@/domain/refunds";
import { buildPayment } from "@test/builders/billing";

it("defaults a refund to the method of the latest payment", () => {
  const payments = [
    { data: buildPayment({ method: "check" }) },
    { data: buildPayment({ method: "card" }) },
    { data: buildPayment({ method: "cash", amountCents: -500 }) },
  ];

  expect(getDefaultRefundMethod(payments)).toBe("card");
});
