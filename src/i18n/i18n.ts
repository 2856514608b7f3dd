import { createInstance } from "i18next";

import { translation } from "i18n/locales/en/translation";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

export const i18n = createInstance({
  lng: "en",
  resources: { en: { translation } },
  initAsync: false,
  // Text is rendered by React, never as HTML.
  interpolation: { escapeValue: false },
});

void i18n.init();
