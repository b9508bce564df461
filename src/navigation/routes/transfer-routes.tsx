import type { ImportKind } from "@/domain/entities";
import { Stack } from "@/navigation/stack";
import { ExportScreen } from "@/screens/export/export-screen";
import { ImportScreen } from "@/screens/import/import-screen";

export type TransferParamList = {
  Export: undefined;
  /** `kind` applies when the file's headers fit both kinds equally. */
  Import: { kind: ImportKind } | undefined;
};

export const transferRoutes = (
  <Stack.Group>
    <Stack.Screen name="Export" component={ExportScreen} />
    <Stack.Screen name="Import" component={ImportScreen} />
  </Stack.Group>
);
