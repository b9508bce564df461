import { useNavigation } from "@react-navigation/native";

import { Banner } from "@/components/shared/banner";
import { ListGroup } from "@/components/shared/list-group";
import { QueryView } from "@/components/shared/query-view";
import { Section } from "@/components/shared/section";
import { formatWholeDollars } from "@/domain/money";
import { useTopClients } from "@/hooks/reports/use-reports";

import { ClientValueRow } from "./client-value-row";

export function TopClientsSection() {
  const navigation = useNavigation();
  const clientsQuery = useTopClients();
  const action = { label: "All clients", onPress: () => navigation.navigate("ClientValues") };

  return (
    <Section title="Lifetime value" action={clientsQuery.data?.length ? action : undefined}>
      <QueryView query={clientsQuery}>
        {(clients) =>
          clients.length === 0 ? (
            <Banner
              tone="info"
              message="Record a payment on an invoice, and your revenue and best clients show up here."
            />
          ) : (
            <ListGroup>
              {clients.map((client) => (
                <ClientValueRow key={client.id} client={client} formatAmount={formatWholeDollars} />
              ))}
            </ListGroup>
          )
        }
      </QueryView>
    </Section>
  );
}
