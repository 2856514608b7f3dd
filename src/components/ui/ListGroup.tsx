import { Children, Fragment, type ReactElement, type ReactNode, isValidElement } from "react";
import { View } from "react-native";

import { Text } from "components/ui/Text";

interface ListGroupProps {
  title?: string;
  footnote?: string;
  children: ReactNode;
}

/** A rounded card of rows with a divider between each two. For a list of fixed, small length. */
export const ListGroup = ({ title, footnote, children }: ListGroupProps): ReactElement => (
  <View className="gap-2">
    {title !== undefined && (
      <Text variant="label" color="secondary" role="heading">
        {title}
      </Text>
    )}
    <View className="overflow-hidden rounded-card bg-card">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <View className="mx-4 h-px bg-divider" />}
            {row}
          </Fragment>
        ))}
    </View>
    {footnote !== undefined && (
      <Text variant="small" color="secondary">
        {footnote}
      </Text>
    )}
  </View>
);
