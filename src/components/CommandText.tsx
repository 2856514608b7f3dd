import type { ReactElement } from "react";

import { Span, Text, type TextProps } from "components/ui/Text";

/** More than any caller's `numberOfLines` shows. Laying out a pasted megabyte would block input. */
const MAX_SHOWN_LENGTH = 600;

interface CommandTextProps extends Pick<TextProps, "numberOfLines" | "className"> {
  text: string;
}

/** A command line with its name highlighted. */
export const CommandText = ({ text, ...props }: CommandTextProps): ReactElement => {
  const shownText = text.length > MAX_SHOWN_LENGTH ? `${text.slice(0, MAX_SHOWN_LENGTH)}…` : text;
  const [name = ""] = shownText.split(/\s/, 1);
  return (
    <Text variant="data" {...props}>
      <Span color="violet">{name}</Span>
      {shownText.slice(name.length)}
    </Text>
  );
};
