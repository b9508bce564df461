import { useNavigation } from "@react-navigation/native";
import { type ReactNode, useState } from "react";

import { ActionSheet, type SheetAction } from "@/components/shared/action-sheet";
import type { ServiceDetail } from "@/database/repositories/maintenance/vehicle-services";
import { useDismissReminder, useReopenReminder } from "@/hooks/reminders/use-reminders";

import { CompleteReminderSheet, SendReminderSheet } from "./reminder-sheets";

type ServiceAction = (service: ServiceDetail) => void;

export interface ServiceActions {
  openMenu: ServiceAction;
  sendReminder: ServiceAction;
  /** Opens the job that is booked for the service, or the form that books one. */
  openJob: ServiceAction;
  restoreReminder: ServiceAction;
  /** Render it once, outside any list whose rows are recycled. */
  sheets: ReactNode;
}

type SheetName = "menu" | "send" | "complete";

export function useServiceActions(): ServiceActions {
  const navigation = useNavigation();
  const dismissReminder = useDismissReminder();
  const reopenReminder = useReopenReminder();
  const [selectedService, setSelectedService] = useState<ServiceDetail>();
  const [sheetName, setSheetName] = useState<SheetName>();
  const closeSheet = () => setSheetName(undefined);

  function openSheet(name: SheetName, service: ServiceDetail) {
    setSelectedService(service);
    setSheetName(name);
  }

  function openJob({ jobId, vehicleId, templateId }: ServiceDetail) {
    if (jobId) {
      navigation.navigate("JobDetail", { jobId });
    } else {
      navigation.navigate("JobForm", { vehicleId, maintenanceTemplateId: templateId });
    }
  }

  function listMenuActions(service: ServiceDetail): SheetAction[] {
    const actions: SheetAction[] = [
      { label: "Send reminder", icon: "send", onPress: () => openSheet("send", service) },
      {
        label: service.jobId ? "Open job" : "Book job",
        icon: "event",
        onPress: () => openJob(service),
      },
      {
        label: "Mark done",
        description: "Records it and starts the next interval.",
        icon: "check-circle",
        onPress: () => openSheet("complete", service),
      },
    ];
    if (service.reminderList === "open") {
      actions.push({
        label: "Dismiss reminder",
        description: "Hides it until the service is next recorded.",
        icon: "notifications-off",
        onPress: () => dismissReminder.mutate(service),
      });
    }
    if (service.reminderList === "dismissed") {
      actions.push({
        label: "Restore reminder",
        icon: "restore",
        onPress: () => reopenReminder.mutate(service),
      });
    }
    return actions;
  }

  return {
    openMenu: (service) => openSheet("menu", service),
    sendReminder: (service) => openSheet("send", service),
    openJob,
    restoreReminder: (service) => reopenReminder.mutate(service),
    sheets: selectedService && (
      <>
        <ActionSheet
          visible={sheetName === "menu"}
          title={selectedService.template.name}
          actions={listMenuActions(selectedService)}
          onClose={closeSheet}
        />
        {sheetName === "send" && (
          <SendReminderSheet service={selectedService} onClose={closeSheet} />
        )}
        {sheetName === "complete" && (
          <CompleteReminderSheet service={selectedService} onClose={closeSheet} />
        )}
      </>
    ),
  };
}
