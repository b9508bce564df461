import { useState } from "react";

import { AppointmentForm } from "@/components/calendar/appointment-form";
import { QueryView } from "@/components/shared/query-view";
import type { Appointment } from "@/domain/entities";
import { getDefaultScheduledAt } from "@/domain/jobs/jobs";
import { createVisitInterval } from "@/domain/schedule/calendar";
import { useRecord } from "@/hooks/database/use-record";
import type { RootScreenProps } from "@/navigation/types";

export function AppointmentFormScreen({ navigation, route }: RootScreenProps<"AppointmentForm">) {
  const { appointmentId, start } = route.params;
  const [defaultStart] = useState(() => getDefaultScheduledAt(new Date()));
  const appointmentQuery = useRecord("appointment", appointmentId);

  function renderForm(appointment?: Appointment) {
    return (
      <AppointmentForm
        appointmentId={appointmentId}
        draft={appointment?.data ?? createVisitInterval(start ?? defaultStart)}
        onSaved={() => navigation.goBack()}
        onConvert={() => navigation.replace("JobForm", { appointmentId })}
      />
    );
  }

  if (!appointmentId) return renderForm();
  return (
    <QueryView
      query={appointmentQuery}
      screenTitle="Appointment"
      notFoundTitle="Appointment not found"
    >
      {renderForm}
    </QueryView>
  );
}
