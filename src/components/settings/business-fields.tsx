import type { Control } from "react-hook-form";

import { TextField } from "@/components/shared/form/text-field";
import type { BusinessFormValues, ParsedBusiness } from "@/schemas/settings-schemas";

interface BusinessFieldsProps {
  control: Control<BusinessFormValues, unknown, ParsedBusiness>;
  /** Adds the fields that first-run set-up skips. */
  extended?: boolean;
}

export function BusinessFields({ control, extended = false }: BusinessFieldsProps) {
  return (
    <>
      <TextField control={control} name="name" label="Business name" preset="company" />
      <TextField
        control={control}
        name="ownerName"
        label="Your name"
        preset="name"
        placeholder="Optional"
      />
      <TextField
        control={control}
        name="phone"
        label="Phone"
        preset="phone"
        placeholder="Optional"
      />
      <TextField
        control={control}
        name="email"
        label="E-mail"
        preset="email"
        placeholder="Optional"
      />
      <TextField
        control={control}
        name="address"
        label="Address"
        preset="address"
        placeholder="Optional"
        last={!extended}
      />
      {extended && (
        <>
          <TextField
            control={control}
            name="website"
            label="Website"
            preset="url"
            placeholder="Optional"
          />
          <TextField
            control={control}
            name="registrationNumber"
            label="Repair license number"
            hint="Some states require it on every invoice."
            preset="code"
            placeholder="Optional"
            last
          />
        </>
      )}
    </>
  );
}
