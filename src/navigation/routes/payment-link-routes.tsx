import { Stack } from "@/navigation/stack";
import { CardPaymentsScreen } from "@/screens/payment-links/card-payments-screen";

export type PaymentLinkParamList = {
  CardPayments: undefined;
};

export const paymentLinkRoutes = (
  <Stack.Group>
    <Stack.Screen name="CardPayments" component={CardPaymentsScreen} />
  </Stack.Group>
);
