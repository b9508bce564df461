import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { BusinessFields } from "@/components/settings/business-fields";
import { NumberingFields } from "@/components/settings/numbering-fields";
import { RatesFields } from "@/components/settings/rates-fields";
import { SetupStep } from "@/components/setup/setup-step";
import { useSchemaForm } from "@/components/shared/form/use-schema-form";
import { IconButton } from "@/components/shared/icon-button";
import { getRequestErrorMessage } from "@/components/shared/request-error-message";
import { getLocalTimeZone } from "@/domain/dates";
import { DEFAULT_SETTINGS } from "@/domain/settings";
import { useSetNextNumber } from "@/hooks/numbers/use-numbers";
import { useConfirmedSignOut } from "@/hooks/settings/use-confirmed-sign-out";
import { useUpdateSettings } from "@/hooks/settings/use-settings";
import { useRequestSync } from "@/hooks/sync/use-request-sync";
import {
  getNumberingChanges,
  numberingSchema,
  type ParsedNumbering,
  toNumberingFormValues,
} from "@/schemas/numbering-schema";
import {
  businessSchema,
  ratesSchema,
  toBusinessFormValues,
  toRatesFormValues,
} from "@/schemas/settings-schemas";
import { useActiveSession } from "@/session/session-provider";

/** The value of a new account's invoice counter on the server. */
const INITIAL_NUMBER = 1;

const SetupStack = createNativeStackNavigator<{
  SetupBusiness: undefined;
  SetupRates: undefined;
  SetupInvoicing: undefined;
}>();

/** First-run set-up. Nothing is saved until the last step. */
export function SetupNavigator() {
  const { email } = useActiveSession();
  const confirmSignOut = useConfirmedSignOut();
  const requestSync = useRequestSync();
  const setNextNumber = useSetNextNumber();
  const updateSettings = useUpdateSettings();

  const businessForm = useSchemaForm(businessSchema, {
    ...toBusinessFormValues(DEFAULT_SETTINGS),
    email,
  });
  // No rate is a safe default, so the owner must enter both.
  const ratesForm = useSchemaForm(ratesSchema, {
    ...toRatesFormValues(DEFAULT_SETTINGS),
    hourlyRate: "",
    taxRate: "",
  });
  const invoicingForm = useSchemaForm(
    numberingSchema,
    toNumberingFormValues("invoice", DEFAULT_SETTINGS, INITIAL_NUMBER),
  );

  async function finishSetup(numbering: ParsedNumbering) {
    const { nextNumber } = numbering;
    if (nextNumber !== undefined && nextNumber !== INITIAL_NUMBER) {
      try {
        await setNextNumber.mutateAsync({ kind: "invoice", nextNumber });
      } catch (error) {
        invoicingForm.setError("nextNumber", { message: getRequestErrorMessage(error) });
        return;
      }
    }
    const timeZone = getLocalTimeZone();
    await updateSettings.mutateAsync({
      business: { ...businessSchema.parse(businessForm.getValues()), timeZone },
      ...ratesSchema.parse(ratesForm.getValues()),
      ...getNumberingChanges("invoice", numbering),
    });
    // Reserves the first block of invoice numbers while the connection lasts.
    void requestSync();
  }

  return (
    <SetupStack.Navigator screenOptions={{ headerShown: false }}>
      <SetupStack.Screen name="SetupBusiness">
        {({ navigation }) => (
          <SetupStep
            stepNumber={1}
            heading="Your business"
            description="Clients see these details on every invoice."
            actions={
              <IconButton icon="logout" accessibilityLabel="Sign out" onPress={confirmSignOut} />
            }
            form={businessForm}
            submitLabel="Continue"
            onSubmit={() => navigation.navigate("SetupRates")}
          >
            <BusinessFields control={businessForm.control} />
          </SetupStep>
        )}
      </SetupStack.Screen>
      <SetupStack.Screen name="SetupRates">
        {({ navigation }) => (
          <SetupStep
            stepNumber={2}
            heading="Tax and rates"
            description="You can change these later in Settings."
            form={ratesForm}
            submitLabel="Continue"
            onSubmit={() => navigation.navigate("SetupInvoicing")}
          >
            <RatesFields control={ratesForm.control} />
          </SetupStep>
        )}
      </SetupStack.Screen>
      <SetupStack.Screen name="SetupInvoicing">
        {() => (
          <SetupStep
            stepNumber={3}
            heading="Your invoices"
            description="Start fresh, or continue from your last number."
            form={invoicingForm}
            submitLabel="Finish setup"
            submitVariant="success"
            onSubmit={finishSetup}
          >
            <NumberingFields
              kind="invoice"
              control={invoicingForm.control}
              currentNumber={INITIAL_NUMBER}
            />
          </SetupStep>
        )}
      </SetupStack.Screen>
    </SetupStack.Navigator>
  );
}
