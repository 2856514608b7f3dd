import { describeSocketAdapter } from "__tests__/support/socketAdapterContract";
import { nodeSockets } from "dev/adapters/nodeSockets";

describe("nodeSockets", () => {
  describeSocketAdapter(nodeSockets);
});
