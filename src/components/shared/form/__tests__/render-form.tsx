import { screen } from "@testing-library/react-native";
import { z } from "zod/v3";

import { renderComponent } from "@test/app/render-component";

import { FormSheet } from "../form-sheet";
import { TextField } from "../text-field";
import { useSchemaForm } from "../use-schema-form";

/** Renders a sheet whose form has one field under test, `value`, and an unrelated one, `note`. */
export async function renderForm({
  renderField = (props) => <TextField {...props} />,
  schema = z.any(),
  value = "",
  onSubmit = jest.fn(),
} = {}) {
  const onClose = jest.fn();

  function Form() {
    const form = useSchemaForm(z.object({ value: schema }), { value, note: "" });
    return (
      <FormSheet title="Form" form={form} submitLabel="Save" onSubmit={onSubmit} onClose={onClose}>
        {renderField({ control: form.control, name: "value", label: "Value" })}
      </FormSheet>
    );
  }

  const { user } = renderComponent(<Form />);
  await screen.findByRole("button", { name: "Save" });
  return { user, onSubmit, onClose };
}
