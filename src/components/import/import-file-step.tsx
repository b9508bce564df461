import { Banner } from "@/components/shared/banner";
import { Button } from "@/components/shared/button";
import { Card } from "@/components/shared/card";
import { Column } from "@/components/shared/column";
import { HeaderHeading } from "@/components/shared/header-heading";
import type { IconName } from "@/components/shared/icon";
import { IconTile } from "@/components/shared/icon-tile";
import { PagedList } from "@/components/shared/paged-list";
import { Row } from "@/components/shared/row";
import { Screen } from "@/components/shared/screen";
import { Section } from "@/components/shared/section";
import { Text } from "@/components/shared/text";
import { RuleError } from "@/domain/rule-error";
import { useImportBatches, usePickSpreadsheet } from "@/hooks/import/use-imports";
import { MAX_IMPORT_MEGABYTES, MAX_IMPORT_ROWS, type Spreadsheet } from "@/import/spreadsheet";
import { formatCount } from "@/utils/text";

import { ImportBatchRow } from "./import-batch-row";

const INSTRUCTIONS: { icon: IconName; title: string; text: string }[] = [
  {
    icon: "table-chart",
    title: "Save your list as CSV",
    text: `From Excel, QuickBooks, Square, Google Contacts or a shop program. Up to ${formatCount(MAX_IMPORT_ROWS, "row")} and ${MAX_IMPORT_MEGABYTES} MB.`,
  },
  {
    icon: "fact-check",
    title: "Check it first",
    text: "See every row before anything is saved. Duplicates are left out.",
  },
  { icon: "undo", title: "Undo any time", text: "Anything you've used or edited stays." },
];

interface ImportFileStepProps {
  onPicked: (spreadsheet: Spreadsheet) => void;
}

export function ImportFileStep({ onPicked }: ImportFileStepProps) {
  const batchesQuery = useImportBatches();
  const { mutate: pickSpreadsheet, isPending, error } = usePickSpreadsheet();

  return (
    <Screen
      title="Import"
      scrollable={false}
      headerContent={
        <HeaderHeading
          title="Bring in a spreadsheet"
          subtitle="Clients with their vehicles, or parts"
        />
      }
      footer={
        <>
          {error && (
            <Banner
              tone="danger"
              message={
                error instanceof RuleError
                  ? error.message
                  : "Couldn't open that file. Download it to this phone, then try again."
              }
            />
          )}
          <Button
            label="Choose a CSV file"
            icon="upload-file"
            loading={isPending}
            onPress={() =>
              pickSpreadsheet(undefined, {
                onSuccess: (spreadsheet) => spreadsheet && onPicked(spreadsheet),
              })
            }
          />
        </>
      }
    >
      <PagedList
        grouped
        query={batchesQuery}
        header={
          <>
            <Card gap="lg">
              {INSTRUCTIONS.map(({ icon, title, text }) => (
                <Row key={title} gap="md" align="flex-start">
                  <IconTile icon={icon} />
                  <Column grow>
                    <Text variant="bodyStrong">{title}</Text>
                    <Text variant="caption" color="muted">
                      {text}
                    </Text>
                  </Column>
                </Row>
              ))}
            </Card>
            {batchesQuery.data?.length ? <Section title="Past imports" /> : null}
          </>
        }
        renderItem={(batch) => <ImportBatchRow batch={batch} />}
        empty={null}
      />
    </Screen>
  );
}
