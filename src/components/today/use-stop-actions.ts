import type { SheetAction } from "@/components/shared/action-sheet";
import type { Stop } from "@/database/repositories/schedule/route-plans";
import { formatVehicleSelection } from "@/domain/vehicles/vehicles";
import { useContactActions } from "@/hooks/device/use-contact-actions";
import { useSendMessage } from "@/hooks/messages/use-send-message";
import { useNavigateToStop } from "@/hooks/mileage/use-navigate-to-stop";

/** Call, Navigate and On my way, each only where `stop` has what it needs. */
export function useStopActions(stop: Stop): SheetAction[] {
  const { callPhone } = useContactActions();
  const navigateToStop = useNavigateToStop();
  const { mutate: sendMessage } = useSendMessage();
  const { title, address, status, clientId, client, jobId, job } = stop;
  const phone = client?.data.phone;

  function sendOnMyWay() {
    const vehicle =
      job && formatVehicleSelection(job.data.vehicleIds.length, job.firstVehicle?.data);
    const values = { job: title, vehicle: vehicle ?? "vehicle" };
    sendMessage({ kind: "on_my_way", clientId, recordId: jobId, values });
  }

  const actions: SheetAction[] = [];
  if (phone) {
    actions.push({
      label: "Call",
      description: phone,
      icon: "call",
      onPress: () => callPhone(phone),
    });
  }
  if (address) {
    const purpose = client ? `${title} for ${client.data.name}` : title;
    actions.push({
      label: "Navigate",
      description: address,
      icon: "near-me",
      onPress: () => navigateToStop({ address, purpose, jobId }),
    });
  }
  if (status === "scheduled") {
    actions.push({
      label: "On my way",
      description: "Let the client know you're coming",
      icon: "sms",
      onPress: sendOnMyWay,
    });
  }
  return actions;
}
