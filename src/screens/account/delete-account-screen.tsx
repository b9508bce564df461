import { showPasswordRequestError } from "@/components/account/password-error";
import { Banner } from "@/components/shared/banner";
import { Card } from "@/components/shared/card";
import { DetailLine } from "@/components/shared/detail-line";
import { FormScreen } from "@/components/shared/form/form-screen";
import { PasswordField } from "@/components/shared/form/password-field";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import { Section } from "@/components/shared/section";
import { Text } from "@/components/shared/text";
import { useDeleteAccount } from "@/hooks/account/use-account";
import type { RootScreenProps } from "@/navigation/types";
import { deleteAccountSchema } from "@/schemas/auth-schemas";
import { useActiveSession } from "@/session/session-provider";
import { requestConfirmation } from "@/stores/dialog-store";
import { showToast } from "@/stores/toast-store";

export function DeleteAccountScreen({ navigation }: RootScreenProps<"DeleteAccount">) {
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
        action={{ label: "Export your records", onPress: () => navigation.navigate("Export") }}
      />
      <Section title="Erased from this phone and your backup">
        <Card gap="sm">
          <DetailLine icon="people" label="Erased" value="Clients, vehicles and jobs" />
          <DetailLine icon="receipt-long" label="Erased" value="Quotes, invoices and payments" />
          <DetailLine icon="photo-library" label="Erased" value="Photos and all other records" />
        </Card>
      </Section>
      <Text variant="caption" color="muted">
        Your payment links stop working. Your other devices stop syncing. Remove Jackstand from them
        to erase their copies.
      </Text>
      <PasswordField control={form.control} name="password" label="Password" last />
    </FormScreen>
  );
}
