import { Stack } from "@/navigation/stack";
import { JobDetailScreen } from "@/screens/jobs/job-detail-screen";
import { JobFormScreen } from "@/screens/jobs/job-form-screen";

export type JobParamList = {
  JobDetail: { jobId: string };
  JobForm: { jobId?: string; clientId?: string; vehicleId?: string };
};

export const jobRoutes = (
  <Stack.Group>
    <Stack.Screen name="JobDetail" component={JobDetailScreen} />
    <Stack.Screen
      name="JobForm"
      component={JobFormScreen}
      options={{ animation: "slide_from_bottom" }}
    />
  </Stack.Group>
);
