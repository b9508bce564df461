import { usePreventRemove } from "@react-navigation/native";
import { useState } from "react";

import { ImportColumnsStep } from "@/components/import/import-columns-step";
import { ImportFileStep } from "@/components/import/import-file-step";
import { ImportPreviewStep } from "@/components/import/import-preview-step";
import { ImportResultStep } from "@/components/import/import-result-step";
import type { ImportKind } from "@/domain/entities";
import type { ImportPlan } from "@/domain/transfer/imports";
import { useDiscardImportPlan } from "@/hooks/import/use-import-plan";
import { useSaveImport } from "@/hooks/import/use-imports";
import { suggestKind, suggestMapping } from "@/import/column-mapping";
import type { ImportRequest } from "@/import/import-plan";
import type { Spreadsheet } from "@/import/spreadsheet";
import type { RootScreenProps } from "@/navigation/types";

/** The steps share one route, because a spreadsheet is too large for navigation params. */
export function ImportScreen({ navigation, route }: RootScreenProps<"Import">) {
  const [request, setRequest] = useState<ImportRequest>();
  const [plan, setPlan] = useState<ImportPlan>();
  const saveImport = useSaveImport();
  const discardPlan = useDiscardImportPlan();

  // Going back returns to the previous step.
  usePreventRemove(request !== undefined && !saveImport.isSuccess, () => {
    if (saveImport.isPending) return;
    if (plan) {
      setPlan(undefined);
      discardPlan.mutate();
    } else {
      setRequest(undefined);
    }
  });

  function startImport(spreadsheet: Spreadsheet) {
    const headers = spreadsheet.header.cells;
    const kind = suggestKind(route.params?.kind ?? "clients", headers);
    setRequest({ kind, spreadsheet, mapping: suggestMapping(kind, headers) });
  }

  function restartImport() {
    saveImport.reset();
    setPlan(undefined);
    setRequest(undefined);
  }

  function openRecords(kind: ImportKind) {
    if (kind === "clients") navigation.popTo("Tabs", { screen: "Clients" });
    else navigation.popTo("Inventory");
  }

  if (plan && saveImport.isSuccess) {
    return (
      <ImportResultStep
        plan={plan}
        batch={saveImport.data}
        onViewRecords={() => openRecords(plan.kind)}
        onRestart={restartImport}
      />
    );
  }
  if (plan) {
    return (
      <ImportPreviewStep
        plan={plan}
        progress={saveImport.isPending ? saveImport.progress : undefined}
        onImport={() => saveImport.mutate(plan)}
      />
    );
  }
  if (request)
    return <ImportColumnsStep request={request} onChange={setRequest} onPlanned={setPlan} />;
  return <ImportFileStep onPicked={startImport} />;
}
