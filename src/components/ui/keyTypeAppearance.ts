import type { LucideIcon } from "lucide-react-native";
import Box from "lucide-react-native/icons/box";
import Hash from "lucide-react-native/icons/hash";
import List from "lucide-react-native/icons/list";
import ListOrdered from "lucide-react-native/icons/list-ordered";
import Shapes from "lucide-react-native/icons/shapes";
import Type from "lucide-react-native/icons/type";
import Waves from "lucide-react-native/icons/waves";

import type { Tone } from "config/theme";
import { i18n } from "i18n/i18n";

export interface KeyTypeAppearance {
  icon: LucideIcon;
  tone: Tone;
  label: string;
}

const APPEARANCES = new Map<string, KeyTypeAppearance>([
  ["string", { icon: Type, tone: "violet", label: i18n.t("common.keyTypes.string") }],
  ["hash", { icon: Hash, tone: "blue", label: i18n.t("common.keyTypes.hash") }],
  ["list", { icon: List, tone: "green", label: i18n.t("common.keyTypes.list") }],
  ["set", { icon: Shapes, tone: "amber", label: i18n.t("common.keyTypes.set") }],
  ["zset", { icon: ListOrdered, tone: "pink", label: i18n.t("common.keyTypes.zset") }],
  ["stream", { icon: Waves, tone: "cyan", label: i18n.t("common.keyTypes.stream") }],
]);

/** `type` is the server's name for the type. One that the app does not know keeps that name. */
export const getKeyTypeAppearance = (type: string): KeyTypeAppearance =>
  APPEARANCES.get(type) ?? { icon: Box, tone: "gray", label: type };
