import type { ApiClient } from "./api-client";
import type { components } from "./schema";

type Schemas = components["schemas"];

export type MerchantStatus = Schemas["MerchantStatus"];
export type MerchantResponse = Schemas["MerchantResponse"];
export type OnboardingResponse = Schemas["OnboardingResponse"];
export type PaymentLinkResponse = Schemas["PaymentLinkResponse"];

/** The address that the server's pages open when the owner leaves onboarding. */
export const ONBOARDING_RETURN_URL = "jackstand://card-payments";

export function getMerchant(client: ApiClient): Promise<MerchantResponse> {
  return client.sendRequest({ method: "GET", url: "/payments/merchant" });
}

export function startOnboarding(client: ApiClient): Promise<OnboardingResponse> {
  return client.sendRequest({ method: "POST", url: "/payments/onboarding" });
}

export function createPaymentLink(
  client: ApiClient,
  invoiceId: string,
  data: Schemas["PaymentLinkRequest"],
): Promise<PaymentLinkResponse> {
  return client.sendRequest({ method: "POST", url: `/invoices/${invoiceId}/payment-link`, data });
}

export function deactivatePaymentLink(client: ApiClient, invoiceId: string): Promise<void> {
  return client.sendRequest({ method: "DELETE", url: `/invoices/${invoiceId}/payment-link` });
}
