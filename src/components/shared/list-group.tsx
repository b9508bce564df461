import { Children, Fragment, isValidElement, type ReactNode } from "react";

import { Card } from "./card";
import { Divider } from "./divider";

interface ListGroupProps {
  children: ReactNode;
}

/** A card of rows with a divider between each two direct children. */
export function ListGroup({ children }: ListGroupProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  if (rows.length === 0) return null;

  return (
    <Card padded={false} gap="none">
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider inset />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}
