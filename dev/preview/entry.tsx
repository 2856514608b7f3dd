import { createRoot } from "react-dom/client";
import { TextInput } from "react-native";

import { App } from "components/App";
import { browserSockets } from "dev/adapters/browserSockets";
import { createPreviewDevice } from "dev/preview/previewDevice";
import { addSampleServer, saveSampleConnection } from "dev/preview/sampleServer";

// @gorhom/bottom-sheet calls this function, which react-native-web does not define.
Object.assign(TextInput.State, { currentlyFocusedInput: () => document.activeElement });

// A browser scrolls a clipped view to reveal a focused input, which would displace an open sheet.
addEventListener(
  "scroll",
  ({ target }) => {
    if (target instanceof HTMLDivElement && getComputedStyle(target).overflowY === "hidden") {
      target.scrollTop = 0;
    }
  },
  { capture: true },
);

const startPreview = async (): Promise<void> => {
  const isFreshInstall = new URLSearchParams(location.search).has("empty");
  if (isFreshInstall) {
    sessionStorage.clear();
  }
  const device = createPreviewDevice(addSampleServer(browserSockets));
  if (!isFreshInstall && sessionStorage.length === 0) {
    await saveSampleConnection(device.adapters);
  }
  window.previewDevice = device;

  // Text is measured when it is first laid out, so the fonts must be there by then.
  await Promise.all([...document.fonts].map((font) => font.load()));
  const rootElement = document.getElementById("root") ?? document.body;
  createRoot(rootElement).render(<App deviceAdapters={device.adapters} />);
};

void startPreview();
