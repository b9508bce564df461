import { ExportErrorBanner, ExportProgress } from "@/components/export/export-status";
import { Banner } from "@/components/shared/banner";
import { Button } from "@/components/shared/button";
import { ButtonRow } from "@/components/shared/button-row";
import { ExpandableListGroup } from "@/components/shared/expandable-list-group";
import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { Sheet } from "@/components/shared/sheet";
import { Text } from "@/components/shared/text";
import type { ExpenseListItem } from "@/database/repositories/expenses/expenses";
import type { TaxYear } from "@/database/repositories/reports/tax-reports";
import { formatFullDate } from "@/domain/date-format";
import { EXPENSE_CATEGORY_RULES } from "@/domain/expenses/expense-categories";
import { formatMoney } from "@/domain/money";
import type { AccountantPackage } from "@/export/accountant-package";
import { useShareFile } from "@/hooks/device/use-share-file";
import { useAccountantPackage } from "@/hooks/tax/use-tax-reports";
import { formatCount, joinDetails } from "@/utils/text";

interface AccountantSheetProps extends TaxYear {
  onClose: () => void;
}

/** Mount it only while it is open: closing it cancels a running export. */
export function AccountantSheet({ year, basis, onClose }: AccountantSheetProps) {
  const { startExport, progress, result, error } = useAccountantPackage({ year, basis });
  const shareFile = useShareFile();
  const missingReceipts = result?.missingReceipts ?? [];

  function sharePackage({ file }: AccountantPackage) {
    shareFile.mutate(file, { onSuccess: onClose });
  }

  function shareIfComplete(accountantPackage: AccountantPackage) {
    if (accountantPackage.missingReceipts.length === 0) sharePackage(accountantPackage);
  }

  function renderFooter() {
    if (progress !== undefined) return <ExportProgress progress={progress} onCancel={onClose} />;
    if (result && missingReceipts.length > 0) {
      return (
        <ButtonRow>
          <Button label="Try again" variant="tinted" onPress={() => startExport(shareIfComplete)} />
          <Button
            label="Send anyway"
            loading={shareFile.isPending}
            onPress={() => sharePackage(result)}
          />
        </ButtonRow>
      );
    }
    return (
      <Button
        label="Share ZIP file"
        icon="ios-share"
        loading={shareFile.isPending}
        onPress={() => startExport(shareIfComplete)}
      />
    );
  }

  return (
    <Sheet visible title={`Tax records ${year}`} onClose={onClose} footer={renderFooter()}>
      {error && <ExportErrorBanner />}
      {missingReceipts.length > 0 ? (
        <MissingReceipts expenses={missingReceipts} />
      ) : (
        <PackageContents />
      )}
    </Sheet>
  );
}

function PackageContents() {
  return (
    <>
      <Text color="muted">The whole year in one file for your accountant.</Text>
      <ListGroup>
        <ListRow icon="description" title="Tax summary" subtitle="Profit and loss, and sales tax" />
        <ListRow
          icon="table-chart"
          title="Spreadsheets"
          subtitle="Invoices, payments and expenses"
        />
        <ListRow icon="route" title="Mileage log" subtitle="Every trip, with its purpose" />
        <ListRow icon="receipt" title="Receipts" subtitle="Photos named by date and payee" />
      </ListGroup>
    </>
  );
}

function MissingReceipts({ expenses }: { expenses: readonly ExpenseListItem[] }) {
  return (
    <>
      <Banner
        tone="warning"
        message={`This phone is missing ${formatCount(expenses.length, "receipt")}. Go online here and on the phone that took the photos, then try again. If you send anyway, the file lists what's missing.`}
      />
      <ExpandableListGroup
        items={expenses}
        renderItem={({ id, date, description, category, vendor, amountCents }) => (
          <ListRow
            key={id}
            title={description ?? EXPENSE_CATEGORY_RULES[category].label}
            subtitle={joinDetails([formatFullDate(date), vendor])}
            value={formatMoney(amountCents)}
          />
        )}
      />
    </>
  );
}
