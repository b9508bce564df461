import { ListRow } from "@/components/shared/list-row";
import { calculateLineTotalCents } from "@/domain/document-totals";
import type { Vehicle } from "@/domain/entities";
import { formatQuantity } from "@/domain/inventory/inventory";
import type { JobPartDetail } from "@/domain/jobs/job-parts";
import { formatMoney } from "@/domain/money";
import { formatVehicleLabel } from "@/domain/vehicles/vehicles";
import { joinDetails } from "@/utils/text";

interface JobPartRowProps {
  jobPart: JobPartDetail;
  /** Passed in a list that mixes the parts of several vehicles. */
  vehicle?: Vehicle;
  onPress: () => void;
}

function formatSource({ data, stockQty, unit }: JobPartDetail): string {
  if (!data.partId) return "Bought for job";
  return stockQty === undefined ? "From stock" : `${formatQuantity(stockQty, unit)} in stock`;
}

export function JobPartRow({ jobPart, vehicle, onPress }: JobPartRowProps) {
  const { name, unit, stockQty, data } = jobPart;

  return (
    <ListRow
      title={name}
      subtitle={joinDetails([
        vehicle && formatVehicleLabel(vehicle.data),
        `${formatQuantity(data.qty, unit)} × ${formatMoney(data.unitPriceCents)}`,
      ])}
      value={formatMoney(calculateLineTotalCents(data))}
      valueCaption={formatSource(jobPart)}
      valueCaptionColor={Number(stockQty) < 0 ? "danger" : "muted"}
      unsynced={jobPart.syncState !== "synced"}
      onPress={onPress}
    />
  );
}
