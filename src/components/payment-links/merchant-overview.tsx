import type { MerchantStatus } from "@/api/payments-api";
import { Badge } from "@/components/shared/badge";
import { Button } from "@/components/shared/button";
import { HeaderHeading } from "@/components/shared/header-heading";
import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { showRequestErrorToast } from "@/components/shared/request-error-message";
import { Screen } from "@/components/shared/screen";
import { Section } from "@/components/shared/section";
import { useOpenWebPage } from "@/hooks/device/use-open-web-page";
import { useConnectMerchant } from "@/hooks/payment-links/use-merchant";

import { MERCHANT_PRESENTATIONS, PROVIDER_DASHBOARD_URL } from "./merchant-presentation";

interface MerchantOverviewProps {
  status: MerchantStatus;
}

export function MerchantOverview({ status }: MerchantOverviewProps) {
  const connectMerchant = useConnectMerchant();
  const openWebPage = useOpenWebPage();
  const { badge, title, message, onboardingLabel } = MERCHANT_PRESENTATIONS[status];

  function openOnboarding() {
    connectMerchant.mutate(undefined, { onError: showRequestErrorToast });
  }

  const header = <HeaderHeading title={title} subtitle={message} badge={<Badge {...badge} />} />;

  const footer = onboardingLabel ? (
    <Button label={onboardingLabel} loading={connectMerchant.isPending} onPress={openOnboarding} />
  ) : (
    <Button
      label="Open Stripe dashboard"
      icon="open-in-new"
      variant="tinted"
      onPress={() => openWebPage(PROVIDER_DASHBOARD_URL)}
    />
  );

  return (
    <Screen title="Card payments" headerContent={header} footer={footer}>
      <Section title="How it works">
        <ListGroup>
          <ListRow
            icon="qr-code-2"
            title="Send a link or show its code"
            subtitle="No card reader needed"
          />
          <ListRow
            icon="credit-card"
            title="The client pays on their phone"
            subtitle="On Stripe's secure page"
          />
          <ListRow
            icon="check-circle"
            iconTone="success"
            title="The invoice marks itself paid"
            subtitle="And you get an e-mail"
          />
        </ListGroup>
      </Section>
      <Section title="Your money">
        <ListGroup>
          <ListRow
            icon="account-balance"
            iconTone="neutral"
            title="Stripe pays it into your bank"
            subtitle="Less its fee. Jackstand takes nothing."
          />
          <ListRow
            icon="undo"
            iconTone="neutral"
            title="Refund in your Stripe dashboard"
            subtitle="It shows on the invoice by itself"
          />
        </ListGroup>
      </Section>
    </Screen>
  );
}
