import { randomUUID } from "node:crypto";

import { NavigationContainer } from "@react-navigation/native";
import { render, userEvent } from "@testing-library/react-native";
import type { PropsWithChildren, ReactElement } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";

import { AdaptersProvider } from "@/adapters/adapters-context";
import { OverlayProvider } from "@/components/shared/overlay-provider";
import { resetOverlayStores } from "@dev/preview/overlay-stores";
import { createStandIns } from "@dev/stand-ins/stand-ins";
import { openNodeSqlite } from "@test/storage/node-sqlite";

/** Renders one component with the providers that shared components need, but with no session. */
export function renderComponent(element: ReactElement) {
  resetOverlayStores();
  const standIns = createStandIns({
    createId: randomUUID,
    deleteDatabase: async () => undefined,
    openDatabase: async () => openNodeSqlite(":memory:"),
    server: {
      baseUrl: "",
      httpAdapter: ({ url }) => Promise.reject(new Error(`Unexpected request to ${url}`)),
    },
  });

  function Providers({ children }: PropsWithChildren) {
    return (
      <GestureHandlerRootView>
        <AdaptersProvider adapters={standIns}>
          <standIns.SafeAreaProvider>
            <NavigationContainer>
              <OverlayProvider>{children}</OverlayProvider>
            </NavigationContainer>
          </standIns.SafeAreaProvider>
        </AdaptersProvider>
      </GestureHandlerRootView>
    );
  }

  render(element, { wrapper: Providers });
  return { user: userEvent.setup(), standIns };
}
