import { ListGroup } from "@/components/shared/list-group";
import { ListRow } from "@/components/shared/list-row";
import { formatPercent } from "@/domain/decimal";
import { calculateLineTotalCents } from "@/domain/document-totals";
import type { LineItem } from "@/domain/entities";
import { calculateLineMarginPercent, formatLineItemDetail } from "@/domain/line-items";
import { formatMoney } from "@/domain/money";

interface LineItemListProps {
  lineItems: readonly LineItem[];
  /** Must stay false on any screen that is handed to a client. */
  showsMargin?: boolean;
  onLinePress?: (index: number) => void;
}

export function LineItemList({ lineItems, showsMargin = false, onLinePress }: LineItemListProps) {
  return (
    <ListGroup>
      {lineItems.map((line, index) => {
        const marginPercent = showsMargin ? calculateLineMarginPercent(line) : null;
        return (
          <ListRow
            key={index}
            title={line.description}
            subtitle={formatLineItemDetail(line)}
            value={formatMoney(calculateLineTotalCents(line))}
            valueCaption={
              marginPercent === null ? undefined : `${formatPercent(marginPercent)} margin`
            }
            valueCaptionColor={line.unitCostCents > line.unitPriceCents ? "danger" : "success"}
            onPress={onLinePress && (() => onLinePress(index))}
          />
        );
      })}
    </ListGroup>
  );
}
