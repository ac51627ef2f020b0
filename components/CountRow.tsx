// A row that leads to a list, with the number of items that wait there.
import { CountBadge, Icon, Row } from "./ui";
import type { RowProps } from "./ui/Row";

export function CountRow({ count, ...rowProps }: RowProps & { count: number }) {
  const trailing = (
    <>
      <CountBadge count={count} />
      <Icon name="chevron-forward" size={16} color="textSecondary" />
    </>
  );
  return <Row {...rowProps} trailing={trailing} />;
}
