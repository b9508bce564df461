import { useAdapters } from "@/adapters/adapters-context";
import { findActiveTrip } from "@/database/repositories/expenses/trips";
import { formatTripTitle } from "@/domain/expenses/trips";
import { useDatabase } from "@/hooks/database/database-provider";
import { useContactActions } from "@/hooks/device/use-contact-actions";
import { endRecording } from "@/session/trip-recording";
import { requestConfirmation } from "@/stores/dialog-store";

import { findLocationProblem } from "./use-location-problem";
import { showStartError, useStartTrip } from "./use-trip-recording";

export interface StopDestination {
  address: string;
  /** The business purpose of driving there, such as the job's title. */
  purpose: string;
  jobId?: string;
}

/**
 * Returns a function that offers to log the drive, then opens the maps app whatever the answer.
 * The offer comes first because tracking can start only while this app is in the foreground.
 */
export function useNavigateToStop(): (stop: StopDestination) => Promise<void> {
  const adapters = useAdapters();
  const database = useDatabase();
  const { openDirections } = useContactActions();
  const startTrip = useStartTrip();

  async function offerTrip({ address, purpose, jobId }: StopDestination): Promise<void> {
    const activeTrip = (await findActiveTrip(database.reader))?.data;
    if (activeTrip?.purpose === purpose && activeTrip.jobId === jobId) return;

    const canRecord = (await findLocationProblem(adapters.location)) === null;
    const sentences = [
      activeTrip && `This ends and saves "${formatTripTitle(activeTrip)}".`,
      canRecord
        ? `The miles go in your mileage log as "${purpose}".`
        : "Location is off, so you'll type the miles when you arrive.",
    ];
    const isAccepted = await requestConfirmation({
      title: "Log this drive?",
      message: sentences.filter(Boolean).join(" "),
      confirmLabel: canRecord ? "Start trip" : "Add trip",
      cancelLabel: "Just navigate",
    });
    if (!isAccepted) return;

    await endRecording({ adapters, database });
    await startTrip.mutateAsync({ purpose, jobId, endAddr: address });
  }

  return async (stop) => {
    await offerTrip(stop).catch(showStartError);
    await openDirections(stop.address);
  };
}
