import { common } from "i18n/locales/en/common";
import { connections } from "i18n/locales/en/connections";
import { editor } from "i18n/locales/en/editor";
import { appErrors } from "i18n/locales/en/errors/app";
import { redisErrors } from "i18n/locales/en/errors/redis";
import { sshErrors } from "i18n/locales/en/errors/ssh";
import { terminalErrors } from "i18n/locales/en/errors/terminal";
import { transportErrors } from "i18n/locales/en/errors/transport";
import { writeErrors } from "i18n/locales/en/errors/write";
import { home } from "i18n/locales/en/home";
import { keyBrowser } from "i18n/locales/en/keyBrowser";
import { keyDetail } from "i18n/locales/en/keyDetail";
import { monitor } from "i18n/locales/en/monitor";
import { pubSub } from "i18n/locales/en/pubSub";
import { settings } from "i18n/locales/en/settings";
import { ssh } from "i18n/locales/en/ssh";
import { terminal } from "i18n/locales/en/terminal";
import { valueViewer } from "i18n/locales/en/valueViewer";

export const translation = {
  common,
  connections,
  editor,
  home,
  keyBrowser,
  keyDetail,
  monitor,
  pubSub,
  settings,
  ssh,
  terminal,
  valueViewer,
  /** Keyed by the `domain` and then the `code` of an `AppError`. */
  errors: {
    ...appErrors,
    ...redisErrors,
    ...sshErrors,
    ...terminalErrors,
    ...transportErrors,
    ...writeErrors,
  },
} as const;
