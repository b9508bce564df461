import { NavigationContainer } from "@react-navigation/native";
import { useFonts } from "expo-font";
import { hide as hideSplashScreen } from "expo-splash-screen";
import { useEffect } from "react";

import { ErrorBoundary } from "@/components/shared/error-boundary";
import { OverlayProvider } from "@/components/shared/overlay-provider";
import { useNotificationCleanup } from "@/hooks/reminders/use-reminder-notifications";
import { useSession } from "@/session/session-provider";
import { fontAssets } from "@/theme/fonts";

import { RootNavigator } from "./root-navigator";
import { useNavigationTheme } from "./use-navigation-theme";

/** Keeps the splash screen visible until the fonts and the stored session have loaded. */
export function AppNavigation() {
  const session = useSession();
  const theme = useNavigationTheme();
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  // After a font error, text renders in the system font.
  const isReady = (areFontsLoaded || fontError !== null) && session.status !== "loading";

  useNotificationCleanup();

  useEffect(() => {
    if (isReady) {
      hideSplashScreen();
    }
  }, [isReady]);

  if (!isReady) {
    return null;
  }

  // The boundary is below the session, so sync continues after a screen throws.
  return (
    <ErrorBoundary>
      <NavigationContainer theme={theme}>
        <OverlayProvider>
          <RootNavigator />
        </OverlayProvider>
      </NavigationContainer>
    </ErrorBoundary>
  );
}
