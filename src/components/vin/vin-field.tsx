import { useRef, useState } from "react";
import { useFormState, useWatch } from "react-hook-form";
import { Keyboard } from "react-native";

import { Banner } from "@/components/shared/banner";
import { Button } from "@/components/shared/button";
import { InputField } from "@/components/shared/form/input-field";
import type { SchemaForm } from "@/components/shared/form/use-schema-form";
import { formatVehicleName, type VehicleInput } from "@/domain/vehicles/vehicles";
import { hasCheckDigitMismatch, normalizeVin } from "@/domain/vehicles/vin";
import { decodeVin } from "@/domain/vehicles/vin-decoding";
import { useVinDuplicate } from "@/hooks/vin/use-vin-duplicate";
import type { VehicleFormValues } from "@/schemas/vehicle-schema";

import { VinScanner } from "./vin-scanner";

interface VinFieldProps {
  form: SchemaForm<VehicleFormValues, VehicleInput>;
  /** The vehicle being edited, which is not a duplicate of itself. */
  vehicleId?: string;
}

const DECODED_FIELD_NAMES = ["year", "make"] as const;
/** An input cannot take the focus until the scanner's modal has faded out. */
const FOCUS_DELAY_MS = 400;

/** A typed or scanned VIN, which fills in the year and make unless the user has entered them. */
export function VinField({ form, vehicleId }: VinFieldProps) {
  const { control } = form;
  const vin = normalizeVin(useWatch({ control, name: "vin" }));
  const { isSubmitted } = useFormState({ control });
  const { data: duplicate } = useVinDuplicate(vin, vehicleId);
  const [isScannerOpen, setIsScannerOpen] = useState(false);
  const autofilledValuesRef = useRef({ year: "", make: "" });

  function changeVin(text: string) {
    const options = { shouldDirty: true, shouldValidate: isSubmitted };
    form.setValue("vin", text, options);
    const decodedVin = decodeVin(normalizeVin(text), new Date().getFullYear());
    if (!decodedVin) return;
    for (const name of DECODED_FIELD_NAMES) {
      const currentValue = form.getValues(name).trim();
      if (currentValue !== "" && currentValue !== autofilledValuesRef.current[name]) continue;
      const decodedValue = String(decodedVin[name] ?? "");
      autofilledValuesRef.current[name] = decodedValue;
      form.setValue(name, decodedValue, options);
    }
  }

  function openScanner() {
    Keyboard.dismiss();
    setIsScannerOpen(true);
  }

  function acceptScan(scannedVin: string) {
    setIsScannerOpen(false);
    changeVin(scannedVin);
  }

  function startManualEntry() {
    setIsScannerOpen(false);
    setTimeout(() => form.setFocus("vin"), FOCUS_DELAY_MS);
  }

  return (
    <>
      <Button
        label="Scan VIN barcode"
        icon="qr-code-scanner"
        variant="tinted"
        onPress={openScanner}
      />
      <InputField
        control={control}
        name="vin"
        label="VIN"
        placeholder="Optional"
        hint="17 characters, on the dash or the driver's door jamb."
        inputProps={{
          autoCapitalize: "characters",
          autoComplete: "off",
          autoCorrect: false,
          onChangeText: changeVin,
        }}
      />
      {hasCheckDigitMismatch(vin) && (
        <Banner
          tone="warning"
          icon="warning"
          message="This VIN may have a typo. Check it, or save it as it is."
        />
      )}
      {duplicate && (
        <Banner
          tone="warning"
          icon="content-copy"
          message={`This VIN is already on file for ${duplicate.client.name}: ${formatVehicleName(duplicate.vehicle)}.`}
        />
      )}
      {isScannerOpen && (
        <VinScanner
          onScan={acceptScan}
          onManualEntry={startManualEntry}
          onClose={() => setIsScannerOpen(false)}
        />
      )}
    </>
  );
}
