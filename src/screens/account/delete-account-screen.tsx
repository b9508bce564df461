import { showPasswordRequestError } from "@/components/account/password-error";
import { Banner } from "@/components/shared/banner";
import { FormScreen } from "@/components/shared/form/form-screen";
import { PasswordField } from "@/components/shared/form/password-field";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { Section } from "@/components/shared/section";
import { Text } from "@/components/shared/text";
import { useDeleteAccount } from "@/hooks/account/use-account";
import { deleteAccountSchema } from "@/schemas/auth-schemas";
import { useActiveSession } from "@/session/session-provider";
import { requestConfirmation } from "@/stores/dialog-store";
import { showToast } from "@/stores/toast-store";

export function DeleteAccountScreen() {
  const { email } = useActiveSession();
  const form = useSchemaForm(deleteAccountSchema, { password: "" });
  const deleteAccount = useDeleteAccount();

  async function confirmDeletion(password: string) {
    const isConfirmed = await requestConfirmation({
      title: "Delete your account?",
      message: `Everything in ${email} is erased for good.`,
      confirmLabel: "Delete forever",
      destructive: true,
    });
    if (!isConfirmed) return;
    try {
      await deleteAccount.mutateAsync(password);
      showToast({ message: "Your account is deleted" });
    } catch (error) {
      showPasswordRequestError(error, form.setError, "password");
    }
  }

  return (
    <FormScreen
      title="Delete account"
      form={form}
      submitLabel="Delete my account"
      submitVariant="destructive"
      onSubmit={({ password }) => confirmDeletion(password)}
    >
      <Banner
        tone="danger"
        message="This can't be undone. First save any invoices and receipts you need for taxes."
      />
      <Section title="Erased from this phone and your backup">
        <ListGroup>
          <ListRow icon="people" iconTone="neutral" title="Clients, vehicles and jobs" />
          <ListRow icon="receipt-long" iconTone="neutral" title="Quotes, invoices and payments" />
          <ListRow icon="photo-library" iconTone="neutral" title="Photos and all other records" />
        </ListGroup>
      </Section>
      <Text variant="caption" color="muted">
        Your payment links stop working. Your other devices stop syncing. Remove Jackstand from them
        to erase their copies.
      </Text>
      <PasswordField control={form.control} name="password" label="Password" last />
    </FormScreen>
  );
}
