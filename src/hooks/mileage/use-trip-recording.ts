import { useNavigation } from "@react-navigation/native";
import { useMutation, type UseMutationResult, useQueryClient } from "@tanstack/react-query";

import { useAdapters } from "@/adapters/adapters-context";
import { getYear } from "@/domain/dates";
import { isUnrated, type RatedTrip } from "@/domain/expenses/mileage-log";
import { formatTripMiles, type TripDefaults } from "@/domain/expenses/trips";
import { useDatabase } from "@/hooks/database/database-provider";
import { showWriteError } from "@/hooks/database/use-local-mutation";
import { endRecording, startRecording } from "@/session/trip-recording";
import { showToast } from "@/stores/toast-store";

import { findLocationProblem, LOCATION_PROBLEM_KEY } from "./use-location-problem";

export function showStartError(): void {
  showToast({
    message: "Couldn't start recording. Try again, or add the trip by hand in Mileage.",
    tone: "danger",
  });
}

/** Starts recording, or opens the manual form if location is unavailable. */
export function useStartTrip(): UseMutationResult<void, Error, TripDefaults> {
  const adapters = useAdapters();
  const database = useDatabase();
  const navigation = useNavigation();
  const queryClient = useQueryClient();

  return useMutation({
    mutationFn: async (defaults: TripDefaults) => {
      await adapters.location.requestPermission();
      const problem = await findLocationProblem(adapters.location);
      queryClient.setQueryData(LOCATION_PROBLEM_KEY, problem);
      if (problem) {
        navigation.navigate("TripForm", { defaults });
        return;
      }
      // The destination is not copied: the track shows where the trip really ends.
      const { purpose, jobId } = defaults;
      await startRecording({ adapters, database }, { purpose, jobId });
      adapters.haptics.notifySuccess();
    },
    onError: showStartError,
  });
}

/** Ends this device's trip, and prompts for a rate if its date has none. */
export function useEndTrip(): UseMutationResult<RatedTrip | undefined, Error, void> {
  const adapters = useAdapters();
  const database = useDatabase();
  const navigation = useNavigation();

  return useMutation<RatedTrip | undefined>({
    mutationFn: () => endRecording({ adapters, database }),
    onSuccess: (trip) => {
      if (!trip) return;
      showToast({ message: `Trip saved: ${formatTripMiles(trip.data.miles)}`, tone: "success" });
      if (isUnrated(trip)) {
        navigation.navigate("Mileage", { year: getYear(trip.date), rateDate: trip.date });
      }
    },
    onError: showWriteError,
  });
}
