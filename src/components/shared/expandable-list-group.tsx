import { type ReactElement, useState } from "react";

import { formatDecimal } from "@/domain/decimal";

import { ListGroup } from "./list-group";
import { ListRow } from "./list-row";

const PAGE_SIZE = 30;

interface ExpandableListGroupProps<Item> {
  items: readonly Item[];
  /** Returns a row with a `key`. */
  renderItem: (item: Item, index: number) => ReactElement;
}

/** A ListGroup that mounts one page of rows at a time, for a list inside a scrolling Screen. */
export function ExpandableListGroup<Item>({ items, renderItem }: ExpandableListGroupProps<Item>) {
  const [limit, setLimit] = useState(PAGE_SIZE);
  const hiddenCount = items.length - limit;

  return (
    <ListGroup>
      {items.slice(0, limit).map(renderItem)}
      {hiddenCount > 0 && (
        <ListRow
          title="Show more"
          valueCaption={`${formatDecimal(hiddenCount)} more`}
          onPress={() => setLimit(limit + PAGE_SIZE)}
        />
      )}
    </ListGroup>
  );
}
