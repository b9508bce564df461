import { useState } from "react";

import { ClientHeader } from "@/components/clients/client-header";
import { ClientInvoiceList } from "@/components/clients/client-invoice-list";
import { ClientMenu } from "@/components/clients/client-menu";
import { ClientOverview } from "@/components/clients/client-overview";
import { ClientVehicleList } from "@/components/clients/client-vehicle-list";
import { ClientQuoteList } from "@/components/quotes/client-quote-list";
import { Button } from "@/components/shared/button";
import { ButtonRow } from "@/components/shared/button-row";
import { QueryView } from "@/components/shared/query-view";
import { Screen } from "@/components/shared/screen";
import { SegmentedControl } from "@/components/shared/segmented-control";
import { useClient, useRestoreClient } from "@/hooks/clients/use-clients";
import type { RootScreenProps } from "@/navigation/types";

type ClientTab = "overview" | "vehicles" | "quotes" | "invoices";

const TAB_OPTIONS: { value: ClientTab; label: string }[] = [
  { value: "overview", label: "Overview" },
  { value: "vehicles", label: "Vehicles" },
  { value: "quotes", label: "Quotes" },
  { value: "invoices", label: "Invoices" },
];

export function ClientDetailScreen({ navigation, route }: RootScreenProps<"ClientDetail">) {
  const { clientId } = route.params;
  const [tab, setTab] = useState<ClientTab>("overview");
  const clientQuery = useClient(clientId);
  const restoreClient = useRestoreClient();

  return (
    <QueryView query={clientQuery} screenTitle="Client" notFoundTitle="Client not found">
      {(client) => (
        <Screen
          title="Client"
          scrollable={false}
          actions={<ClientMenu client={client} />}
          headerContent={<ClientHeader client={client} />}
          headerTabs={
            <SegmentedControl
              accessibilityLabel="Client sections"
              options={TAB_OPTIONS}
              value={tab}
              onChange={setTab}
            />
          }
          footer={
            client.status === "active" ? (
              <ButtonRow>
                {tab === "quotes" ? (
                  <Button
                    label="New quote"
                    icon="request-quote"
                    variant="tinted"
                    onPress={() => navigation.navigate("QuoteEditor", { clientId })}
                  />
                ) : (
                  <Button
                    label="New invoice"
                    icon="receipt-long"
                    variant="tinted"
                    onPress={() => navigation.navigate("InvoiceEditor", { clientId })}
                  />
                )}
                <Button
                  label="New job"
                  icon="add"
                  onPress={() => navigation.navigate("JobForm", { clientId })}
                />
              </ButtonRow>
            ) : (
              <Button
                label="Restore client"
                icon="unarchive"
                onPress={() => restoreClient.mutate(clientId)}
              />
            )
          }
        >
          {tab === "overview" && (
            <ClientOverview client={client} onShowAllVehicles={() => setTab("vehicles")} />
          )}
          {tab === "vehicles" && <ClientVehicleList client={client} />}
          {tab === "quotes" && <ClientQuoteList clientId={clientId} />}
          {tab === "invoices" && <ClientInvoiceList clientId={clientId} />}
        </Screen>
      )}
    </QueryView>
  );
}
