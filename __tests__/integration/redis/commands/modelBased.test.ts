import fc from "fast-check";

import { connectIndependentClient } from "__tests__/support/commandLayer/independentClient";
import { type KeyModel, applyEdit, editArbitrary } from "__tests__/support/commandLayer/model";
import { SCRIPTING_MODES, setUpCommandLayer } from "__tests__/support/commandLayer/realServer";

const SEED = 20270110;

const toPairs = (elements: string[]) =>
  elements.flatMap((element, index) => (index % 2 === 0 ? [[element, elements[index + 1]]] : []));

/** Reads the whole DB into the shape of the model. */
const readKeys = async (send): Promise<Map<string, KeyModel>> => {
  const valueReaders = {
    string: (key) => send("GET", key),
    hash: async (key) => new Map(toPairs(await send("HGETALL", key))),
    list: (key) => send("LRANGE", key, 0, -1),
    set: async (key) => new Set(await send("SMEMBERS", key)),
    zset: async (key) => {
      const pairs = toPairs(await send("ZRANGE", key, 0, -1, "WITHSCORES"));
      return new Map(pairs.map(([member, score]) => [member, Number(score)]));
    },
    stream: async (key) => new Map(await send("XRANGE", key, "-", "+")),
  };
  const keys = new Map();
  for (const key of await send("KEYS", "*")) {
    const type = await send("TYPE", key);
    const hasTtl = (await send("TTL", key)) > 0;
    keys.set(key, { type, hasTtl, value: await valueReaders[type](key) });
  }
  return keys;
};

describe.each(SCRIPTING_MODES)("random edits with $mode", ({ hasScripting }) => {
  const context = setUpCommandLayer(hasScripting);

  it("leave the server in the state of the model", async () => {
    const client = connectIndependentClient(context.fixture.server);
    const editsArbitrary = fc.array(editArbitrary, { minLength: 40, maxLength: 60 });
    const property = fc.asyncProperty(editsArbitrary, async (edits) => {
      await client.send("FLUSHALL");
      const model = { keys: new Map(), views: new Map() };
      for (const edit of edits) {
        await applyEdit(context, model, edit);
        expect(await readKeys(client.send)).toEqual(model.keys);
      }
    });
    await fc
      .assert(property, { seed: SEED, numRuns: 12, endOnFailure: true })
      .finally(client.close);
  });
});
