import { Button } from "@/components/shared/button";
import { DateField } from "@/components/shared/form/date-field";
import { FieldRow } from "@/components/shared/form/field-row";
import { FormSheet } from "@/components/shared/form/form-sheet";
import { QuantityField } from "@/components/shared/form/quantity-field";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import { Text } from "@/components/shared/text";
import { getYear } from "@/domain/dates";
import { getRateSource, type RatePeriod, type RateSource } from "@/domain/expenses/mileage-rates";
import { useOpenWebPage } from "@/hooks/device/use-open-web-page";
import { useDeleteRate, useSaveRate } from "@/hooks/mileage/use-mileage-rates";
import { mileageRateSchema, toRateFormValues } from "@/schemas/mileage-schemas";

const IRS_RATES_URL = "https://www.irs.gov/tax-professionals/standard-mileage-rates";

const INTRODUCTIONS: Record<RateSource, string> = {
  missing: "The IRS sets a new rate each year. Your trips are saved, and count once you enter it.",
  suggested:
    "The IRS is reported to have changed its rate for these dates. Check it, then confirm.",
  bundled: "This is the standard rate. A rate that you save replaces it for these dates.",
  owner: "If the rate changed partway through, save the new one from the day it began.",
};

interface RateSheetProps {
  period: RatePeriod;
  onClose: () => void;
}

export function RateSheet({ period, onClose }: RateSheetProps) {
  const form = useSchemaForm(mileageRateSchema, toRateFormValues(period));
  const { control } = form;
  const saveRate = useSaveRate();
  const deleteRate = useDeleteRate();
  const openWebPage = useOpenWebPage();
  const source = getRateSource(period);
  const { ownerRate } = period;

  return (
    <FormSheet
      title={`${getYear(period.startDate)} mileage rate`}
      form={form}
      submitLabel={source === "suggested" ? "Confirm rate" : "Save rate"}
      onSubmit={(rate) => saveRate.mutateAsync(rate).then(onClose)}
      onClose={onClose}
    >
      <Text color="muted">{INTRODUCTIONS[source]}</Text>
      <QuantityField
        control={control}
        name="ratePerMile"
        label="Rate per mile"
        placeholder="0.00"
        suffix="$/mi"
        hint="In dollars: 72.5 cents is 0.725."
        last
      />
      <FieldRow>
        <DateField control={control} name="startDate" label="First day" />
        <DateField control={control} name="endDate" label="Last day" />
      </FieldRow>
      {ownerRate ? (
        <Button
          label="Remove my rate"
          variant="destructiveLink"
          onPress={() => deleteRate.mutate(ownerRate, { onSuccess: onClose })}
        />
      ) : (
        <Button
          label="Look it up on IRS.gov"
          icon="open-in-new"
          variant="link"
          onPress={() => openWebPage(IRS_RATES_URL)}
        />
      )}
    </FormSheet>
  );
}
