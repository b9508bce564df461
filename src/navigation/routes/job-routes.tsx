import type { JobTab } from "@/components/jobs/job-tabs";
import type { JobDraftSource } from "@/database/repositories/jobs/job-drafts";
import { Stack } from "@/navigation/stack";
import { FleetVehicleScreen } from "@/screens/fleet/fleet-vehicle-screen";
import { JobDetailScreen } from "@/screens/jobs/job-detail-screen";
import { JobFormScreen } from "@/screens/jobs/job-form-screen";

export type JobParamList = {
  JobDetail: { jobId: string; tab?: JobTab };
  FleetVehicle: { jobId: string; vehicleId: string };
  JobForm: JobDraftSource;
};

export const jobRoutes = (
  <Stack.Group>
    <Stack.Screen name="JobDetail" component={JobDetailScreen} />
    <Stack.Screen
      name="FleetVehicle"
      component={FleetVehicleScreen}
      options={{ animationTypeForReplace: "push" }}
    />
    <Stack.Screen
      name="JobForm"
      component={JobFormScreen}
      options={{ animation: "slide_from_bottom" }}
    />
  </Stack.Group>
);
