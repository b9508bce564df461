import type { PickedContact } from "@/adapters/contacts/contacts-adapter";
import { Stack } from "@/navigation/stack";
import { ClientDetailScreen } from "@/screens/clients/client-detail-screen";
import { ClientFormScreen } from "@/screens/clients/client-form-screen";

export type ClientParamList = {
  ClientDetail: { clientId: string };
  ClientForm: { clientId?: string; contact?: PickedContact };
};

export const clientRoutes = (
  <Stack.Group>
    <Stack.Screen name="ClientDetail" component={ClientDetailScreen} />
    <Stack.Screen
      name="ClientForm"
      component={ClientFormScreen}
      options={{ animation: "slide_from_bottom" }}
    />
  </Stack.Group>
);
