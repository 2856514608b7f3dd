import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { IconButton } from "components/ui/IconButton";
import { TextField, type TextFieldProps } from "components/ui/TextField";

export const PasswordField = (props: TextFieldProps): ReactElement => {
  const { t } = useTranslation();
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <TextField
      secureTextEntry={!isRevealed}
      trailing={
        <IconButton
          icon={isRevealed ? EyeOff : Eye}
          label={t(isRevealed ? "common.hideSecret" : "common.showSecret", { name: props.label })}
          onPress={() => setIsRevealed(!isRevealed)}
        />
      }
      {...props}
    />
  );
};
