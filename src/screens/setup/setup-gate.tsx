import type { ReactNode } from "react";

import { ErrorState } from "@/components/shared/error-state";
import { Screen } from "@/components/shared/screen";
import { useSetupStatus } from "@/hooks/setup/use-setup-status";

import { FirstSyncScreen } from "./first-sync-screen";
import { SetupNavigator } from "./setup-navigator";

interface SetupGateProps {
  children: ReactNode;
}

/** Renders `children` once the signed-in account has finished first-run set-up. */
export function SetupGate({ children }: SetupGateProps) {
  const { data: status, isError, refetch } = useSetupStatus();

  if (status === "complete") return children;
  if (status === "required") return <SetupNavigator />;
  if (status === "unknown") return <FirstSyncScreen />;
  return (
    <Screen surface="header" navigationButton="none">
      {isError && <ErrorState onRetry={refetch} />}
    </Screen>
  );
}
