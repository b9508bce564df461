import { useOpenSalesEntries } from "@/components/reports/use-open-sales-entries";
import { Banner } from "@/components/shared/banner";
import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { Section } from "@/components/shared/section";
import type { SalesTaxReport } from "@/database/repositories/reports/tax-reports";
import { formatPercent } from "@/domain/decimal";
import { formatMoney } from "@/domain/money";
import { formatUninvoicedNote, SALES_TAX_LINES } from "@/domain/reports/sales-totals";

interface SalesTaxFiguresProps {
  report: SalesTaxReport;
}

export function SalesTaxFigures({ report }: SalesTaxFiguresProps) {
  const openEntries = useOpenSalesEntries(report);
  const { totals, rateTotals } = report;
  const uninvoicedNote = formatUninvoicedNote(totals);

  return (
    <>
      <ListGroup>
        {SALES_TAX_LINES.map(({ measure, label, description }) => (
          <ListRow
            key={measure}
            title={label}
            subtitle={description}
            value={formatMoney(totals[measure])}
            onPress={() => openEntries(label, measure)}
          />
        ))}
      </ListGroup>
      {uninvoicedNote && (
        <Banner
          tone="info"
          message={uninvoicedNote}
          onPress={() => openEntries("Not on an invoice", "uninvoicedCents")}
        />
      )}
      {rateTotals.length > 0 && (
        <Section title="Tax by rate">
          <ListGroup>
            {rateTotals.map(({ taxRate, taxableCents, taxCents }) => (
              <ListRow
                key={taxRate}
                title={formatPercent(taxRate)}
                subtitle={`On ${formatMoney(taxableCents)}`}
                value={formatMoney(taxCents)}
                onPress={() =>
                  openEntries(`Tax at ${formatPercent(taxRate)}`, "taxCents", { taxRate })
                }
              />
            ))}
          </ListGroup>
        </Section>
      )}
    </>
  );
}
