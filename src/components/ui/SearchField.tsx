import Search from "lucide-react-native/icons/search";
import type { ReactElement } from "react";

import { Icon } from "components/ui/Icon";
import { TextField, type TextFieldProps } from "components/ui/TextField";

export const SearchField = (props: TextFieldProps): ReactElement => (
  <TextField
    labelPosition="hidden"
    placeholder={props.label}
    returnKeyType="search"
    leading={<Icon icon={Search} size={18} color="secondary" />}
    {...props}
  />
);
