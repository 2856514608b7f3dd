import type { ReactElement } from "react";
import { Platform } from "react-native";

import { TextField, type TextFieldProps } from "components/ui/TextField";

/** The "numeric" and "decimal-pad" keyboards of iOS have no minus sign. */
export const ScoreField = (props: TextFieldProps): ReactElement => (
  <TextField
    keyboardType={Platform.select({ ios: "numbers-and-punctuation", default: "numeric" } as const)}
    {...props}
  />
);
