import { renderHook } from "@testing-library/react-native";
import { I18nextProvider } from "react-i18next";
import { Platform } from "react-native";

import { createFakeServer } from "__tests__/support/headlessApp";
import { startHeadlessApp } from "dev/headlessApp";
import { MAX_ANDROID_CLIP_LENGTH, useCopyText } from "hooks/useCopyText";
import { i18n } from "i18n/i18n";
import { AppStoresContext } from "providers/contexts";

/** Copies `length` characters on `platform`, and returns where they went. */
const copyText = (platform, length) => {
  jest.replaceProperty(Platform, "OS", platform);
  const { device, stores, stop } = startHeadlessApp(createFakeServer().sockets);
  const wrapper = ({ children }) => (
    <I18nextProvider i18n={i18n}>
      <AppStoresContext value={stores}>{children}</AppStoresContext>
    </I18nextProvider>
  );
  renderHook(useCopyText, { wrapper }).result.current("x".repeat(length));
  stop();
  return {
    clipLength: device.clipboardText.length,
    fileLengths: device.sharedFiles.map(({ text }) => text.length),
    toastTitle: stores.toasts.getState().toast.title,
  };
};

afterEach(() => jest.restoreAllMocks());

describe("useCopyText", () => {
  it.each([
    ["android", MAX_ANDROID_CLIP_LENGTH],
    ["ios", MAX_ANDROID_CLIP_LENGTH + 1],
  ])("on %s copies %d characters", (platform, length) => {
    expect(copyText(platform, length)).toEqual({
      clipLength: length,
      fileLengths: [],
      toastTitle: "Copied",
    });
  });

  it("offers text past Android's limit as a file", () => {
    expect(copyText("android", MAX_ANDROID_CLIP_LENGTH + 1)).toEqual({
      clipLength: 0,
      fileLengths: [MAX_ANDROID_CLIP_LENGTH + 1],
      toastTitle: "Too large to copy",
    });
  });
});
