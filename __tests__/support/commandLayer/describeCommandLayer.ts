import type { CommandLayerContext } from "__tests__/support/commandLayer/context";
import { describeKeyActions } from "__tests__/support/commandLayer/keyActionsSuite";
import { describeListWrites } from "__tests__/support/commandLayer/listSuite";
import { describeOpenKey } from "__tests__/support/commandLayer/openKeySuite";
import { describePaging } from "__tests__/support/commandLayer/pagingSuite";
import { describeWrites } from "__tests__/support/commandLayer/writeSuite";

/** Declares the tests that the fake and every real server must pass alike. */
export const describeCommandLayer = (context: CommandLayerContext) => {
  describeOpenKey(context);
  describePaging(context);
  describeKeyActions(context);
  describeWrites(context);
  describeListWrites(context);
};
