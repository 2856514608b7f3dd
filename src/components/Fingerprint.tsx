import type { ReactElement } from "react";

import { Text } from "components/ui/Text";

/** A key's fingerprint on two equal lines, so that two of them can be compared column by column. */
export const Fingerprint = ({ value }: { value: string }): ReactElement => {
  const middleIndex = Math.ceil(value.length / 2);
  return (
    <Text variant="data">{`${value.slice(0, middleIndex)}\n${value.slice(middleIndex)}`}</Text>
  );
};
