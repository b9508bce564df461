import { Card } from "@/components/shared/card";
import { toChoiceOptions } from "@/components/shared/choice-options";
import { Section } from "@/components/shared/section";
import { SegmentedControl } from "@/components/shared/segmented-control";
import { Text } from "@/components/shared/text";
import { REVENUE_BASIS_LABELS, type RevenueBasis } from "@/domain/reports/revenue";

const BASES: RevenueBasis[] = ["payment", "invoice"];
const OPTIONS = toChoiceOptions(BASES, REVENUE_BASIS_LABELS);

const DESCRIPTIONS: Record<RevenueBasis, string> = {
  payment: "A sale counts when you're paid. Accountants call this the cash basis.",
  invoice:
    "A sale counts when it's invoiced, paid or not. Accountants call this the accrual basis.",
};

interface BasisControlProps {
  value: RevenueBasis;
  onChange: (basis: RevenueBasis) => void;
}

export function BasisControl({ value, onChange }: BasisControlProps) {
  return (
    <Section title="Count sales by">
      <Card gap="sm">
        <SegmentedControl
          accessibilityLabel="Count sales by"
          options={OPTIONS}
          value={value}
          onChange={onChange}
        />
        <Text variant="caption" color="muted">
          {DESCRIPTIONS[value]}
        </Text>
      </Card>
    </Section>
  );
}
