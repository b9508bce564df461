import type { Instant } from "@/domain/dates";
import { Stack } from "@/navigation/stack";
import { AppointmentFormScreen } from "@/screens/calendar/appointment-form-screen";
import { CalendarScreen } from "@/screens/calendar/calendar-screen";

export type CalendarParamList = {
  Calendar: undefined;
  AppointmentForm: { appointmentId?: string; start?: Instant };
};

export const calendarRoutes = (
  <Stack.Group>
    <Stack.Screen
      name="Calendar"
      component={CalendarScreen}
      // A swipe across the grid changes the date, so only one from the edge goes back.
      options={{ fullScreenGestureEnabled: false }}
    />
    <Stack.Screen
      name="AppointmentForm"
      component={AppointmentFormScreen}
      options={{ animation: "slide_from_bottom" }}
    />
  </Stack.Group>
);
