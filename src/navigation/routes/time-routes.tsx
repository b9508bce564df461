import type { LocalDate, Period } from "@/domain/dates";
import { Stack } from "@/navigation/stack";
import { TimeScreen } from "@/screens/time/time-screen";

export type TimeParamList = {
  Time: { period: Period; date: LocalDate } | undefined;
};

export const timeRoutes = (
  <Stack.Group>
    <Stack.Screen name="Time" component={TimeScreen} />
  </Stack.Group>
);
