import { describeSocketAdapter } from "__tests__/support/socketAdapterContract";
import { setUpSocketProxy } from "__tests__/support/socketProxy";

describe("browserSockets, through the preview's proxy", () => {
  describeSocketAdapter(setUpSocketProxy().sockets);
});
