import { type CommandLayerContext, sendWords } from "__tests__/support/commandLayer/context";
import { setUpRedisServer } from "__tests__/support/redisServer";

export const SCRIPTING_MODES = [
  { mode: "scripting allowed", hasScripting: true },
  { mode: "scripting denied", hasScripting: false },
];

/** Runs a real server, and connects `sender` as a user with or without scripting for each test. */
export const setUpCommandLayer = (hasScripting: boolean) => {
  const fixture = setUpRedisServer();
  const baseRules = ["reset", "on", "nopass", "~*", "+@read", "+@write"];

  const setUserRules = (...rules: string[]) =>
    sendWords(fixture.client, "ACL", "SETUSER", "app", ...rules);

  const context = { hasScripting, setUserRules, fixture } as CommandLayerContext & {
    /** Adds ACL `rules` to the app's user until the test ends. */
    setUserRules: typeof setUserRules;
    fixture: typeof fixture;
  };

  beforeEach(async () => {
    await setUserRules(...baseRules, ...(hasScripting ? ["+eval"] : []));
    context.otherClient = fixture.client;
    context.sender = await fixture.server.connectClient({ username: "app" });
  });
  return context;
};
