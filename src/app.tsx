import { QueryClientProvider } from "@tanstack/react-query";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";

import type { Adapters } from "@/adapters/adapters";
import { AdaptersProvider } from "@/adapters/adapters-context";
import { createQueryClient } from "@/hooks/database/query-client";
import { AppNavigation } from "@/navigation/app-navigation";
import { SessionProvider } from "@/session/session-provider";

interface AppProps {
  adapters: Adapters;
  /** Mounted beside the navigator, with access to the session. */
  children?: ReactNode;
}

export function App({ adapters, children }: AppProps) {
  const [queryClient] = useState(createQueryClient);
  const { SafeAreaProvider } = adapters;

  return (
    <GestureHandlerRootView>
      <StatusBar style="light" />
      <AdaptersProvider adapters={adapters}>
        <SafeAreaProvider>
          <KeyboardProvider>
            <QueryClientProvider client={queryClient}>
              <SessionProvider>
                <AppNavigation />
                {children}
              </SessionProvider>
            </QueryClientProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </AdaptersProvider>
    </GestureHandlerRootView>
  );
}
