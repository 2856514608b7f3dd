import { i18n } from "i18n/i18n";
import { MAX_CONNECTION_NAME_LENGTH } from "services/connections/connection";

/** Returns a name for a copy of `name` that fits the length limit and is not in `takenNames`. */
export const getCopyName = (name: string, takenNames: readonly string[]): string => {
  const takenLowerCaseNames = new Set(takenNames.map((takenName) => takenName.toLowerCase()));
  for (let number = 1; ; number += 1) {
    const suffix =
      number === 1
        ? i18n.t("connections.copySuffix")
        : i18n.t("connections.numberedCopySuffix", { number });
    const characters = Array.from(name).slice(0, MAX_CONNECTION_NAME_LENGTH - suffix.length);
    const copyName = characters.join("") + suffix;
    if (!takenLowerCaseNames.has(copyName.toLowerCase())) {
      return copyName;
    }
  }
};
