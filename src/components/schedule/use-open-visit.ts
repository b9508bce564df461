import { useNavigation } from "@react-navigation/native";

import type { Visit } from "@/domain/schedule/visits";

/** Opens a visit's job, or its appointment if it belongs to no job. */
export function useOpenVisit(): (visit: Visit) => void {
  const navigation = useNavigation();
  return ({ id, jobId }) => {
    if (jobId) navigation.navigate("JobDetail", { jobId });
    else navigation.navigate("AppointmentForm", { appointmentId: id });
  };
}
