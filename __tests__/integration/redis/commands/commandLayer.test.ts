import { describeCommandLayer } from "__tests__/support/commandLayer/describeCommandLayer";
import { SCRIPTING_MODES, setUpCommandLayer } from "__tests__/support/commandLayer/realServer";

describe.each(SCRIPTING_MODES)("the command layer with $mode", ({ hasScripting }) => {
  describeCommandLayer(setUpCommandLayer(hasScripting));
});
