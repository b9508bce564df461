import { act, renderHook } from "@testing-library/react-native";
import { useFormState } from "react-hook-form";
import { z } from "zod/v3";

import { registerOpenSheet, useSheetStore } from "@/stores/sheet-store";

import { useSchemaForm } from "../use-schema-form";

const schema = z.object({ title: z.string(), steps: z.array(z.string()) });
const STORED_VALUES = { title: "Oil change", steps: ["Drain"] };

function renderForm() {
  const { result, rerender } = renderHook(
    (storedValues: typeof STORED_VALUES) => {
      const form = useSchemaForm(schema, storedValues);
      return { form, isDirty: useFormState({ control: form.control }).isDirty };
    },
    { initialProps: STORED_VALUES },
  );
  const pullChanges = (changes) => rerender({ ...STORED_VALUES, ...changes });
  return { form: result.current.form, result, pullChanges };
}

beforeEach(() => useSheetStore.setState(useSheetStore.getInitialState()));

it("does not count a pulled change as an edit", () => {
  const { form, result, pullChanges } = renderForm();

  pullChanges({ title: "Synthetic oil change" });

  expect(form.getValues("title")).toBe("Synthetic oil change");
  expect(result.current.isDirty).toBe(false);
});

it("stays dirty when a pull changes another field", () => {
  const { form, result, pullChanges } = renderForm();
  act(() => form.setValue("title", "Brakes", { shouldDirty: true }));

  pullChanges({ steps: ["Lift"] });

  expect(result.current.isDirty).toBe(true);
});

it("does not shift a list while a sheet is open", () => {
  registerOpenSheet("step");
  const { form, pullChanges } = renderForm();

  pullChanges({ steps: ["Lift", "Drain"] });

  expect(form.getValues("steps")).toEqual(["Drain"]);
});

it("merges a list once the sheet closes", () => {
  const closeSheet = registerOpenSheet("step");
  const { form, pullChanges } = renderForm();
  pullChanges({ steps: ["Lift", "Drain"] });

  act(closeSheet);

  expect(form.getValues("steps")).toEqual(["Lift", "Drain"]);
});

it("merges a list before a form in a sheet submits", () => {
  registerOpenSheet("form");
  const { form, pullChanges } = renderForm();
  pullChanges({ steps: ["Lift", "Drain"] });

  act(() => void form.mergeStoredValues());

  expect(form.getValues("steps")).toEqual(["Lift", "Drain"]);
});
