import type { MerchantStatus } from "@/api/payments-api";
import type { BadgeProps } from "@/components/shared/badge";

interface MerchantPresentation {
  badge: BadgeProps;
  title: string;
  message: string;
  /** The label of the button that opens onboarding. Without it, the button opens the dashboard. */
  onboardingLabel?: string;
}

export const PROVIDER_DASHBOARD_URL = "https://dashboard.stripe.com";

export const PROVIDER_NOT_CONFIGURED = {
  icon: "credit-card-off",
  title: "Card payments aren't available",
  message: "This Jackstand server isn't set up for Stripe. You can still record payments by hand.",
} as const;

export const MERCHANT_PRESENTATIONS: Record<MerchantStatus, MerchantPresentation> = {
  not_connected: {
    badge: { label: "Not connected", tone: "neutral" },
    title: "Get paid by card",
    message: "Connect your own Stripe account. Have your bank details and tax ID ready.",
    onboardingLabel: "Connect Stripe",
  },
  incomplete: {
    badge: { label: "Unfinished", tone: "warning" },
    title: "Finish your setup",
    message: "Stripe needs more details before you can send links. Pick up where you left off.",
    onboardingLabel: "Continue setup",
  },
  pending: {
    badge: { label: "In review", tone: "info" },
    title: "Waiting for Stripe",
    message: "You can send links as soon as Stripe approves your account.",
    onboardingLabel: "Review your details",
  },
  active: {
    badge: { label: "Connected", tone: "success" },
    title: "You can take cards",
    message: "Open an unpaid invoice and tap “Send payment link”.",
  },
  rejected: {
    badge: { label: "Not approved", tone: "danger" },
    title: "Can't take cards",
    message: "Your Stripe dashboard says why. You can still record payments by hand.",
  },
};
