import { Banner } from "@/components/shared/banner";
import type { Vehicle } from "@/domain/entities";
import { useAddVehicleVin } from "@/hooks/diagnostics/use-scans";

interface VinBannerProps {
  scannedVin?: string;
  vehicle: Vehicle;
}

export function VinBanner({ scannedVin, vehicle }: VinBannerProps) {
  const addVehicleVin = useAddVehicleVin(vehicle.id);
  const storedVin = vehicle.data.vin;
  if (!scannedVin || scannedVin === storedVin) return null;

  if (storedVin) {
    return (
      <Banner
        tone="danger"
        message={`This may be a different vehicle. It reports VIN ${scannedVin}, but ${storedVin} is on file.`}
      />
    );
  }
  return (
    <Banner
      tone="info"
      message={`It reports VIN ${scannedVin}. None is on file.`}
      action={{ label: "Add VIN", onPress: () => addVehicleVin.mutate(scannedVin) }}
    />
  );
}
