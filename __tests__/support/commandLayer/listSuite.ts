import {
  type CommandLayerContext,
  createNames,
  createTestHelpers,
} from "__tests__/support/commandLayer/context";
import { asBytes } from "helpers/bytes";
import { pushListItem, removeListItem, saveListItem } from "redis/commands/lists";

const NEW = asBytes("new");

export const describeListWrites = (context: CommandLayerContext) =>
  describe("list writes", () => {
    const { runCommand, openCollection, loadAllPages } = createTestHelpers(context);

    const seedAndOpen = async (items: string[], isReversed = false) => {
      await runCommand("RPUSH key", ...items);
      return openCollection("list", { isReversed });
    };
    const readItems = () => runCommand("LRANGE key 0 -1");
    const findRow = (list, index) => list.rows.find((row) => row.index === index);
    const saveItem = (list, index) =>
      saveListItem(context.sender, list, findRow(list, index), NEW, { isRiskConfirmed: true });
    const removeItem = (list, index) => removeListItem(context.sender, list, findRow(list, index));

    describe.each([false, true])("when isReversed is %p", (isReversed) => {
      it("replaces only the selected duplicate", async () => {
        await saveItem(await seedAndOpen(["a", "b", "a"], isReversed), 2);
        expect(await readItems()).toEqual(["a", "b", "new"]);
      });

      it("removes a unique item", async () => {
        await removeItem(await seedAndOpen(["a", "b", "a"], isReversed), 1);
        expect(await readItems()).toEqual(["a", "a"]);
      });

      it.each([
        ["a left push", (list) => pushListItem(context.sender, list, "left", NEW)],
        ["a right push", (list) => pushListItem(context.sender, list, "right", NEW)],
        ["a removal", (list) => removeItem(list, 70)],
      ])("returns the server's rows after %s on a partly loaded list", async (_, write) => {
        const updated = await write(await seedAndOpen(createNames("item", 150), isReversed));
        const reloaded = await loadAllPages(await openCollection("list", { isReversed }));
        expect(updated.rows).toEqual(reloaded.rows.slice(0, updated.rows.length));
        expect(await loadAllPages(updated)).toEqual(reloaded);
      });

      if (context.hasScripting) {
        it("removes only the selected duplicate", async () => {
          await removeItem(await seedAndOpen(["a", "b", "a", "c", "a"], isReversed), 2);
          expect(await readItems()).toEqual(["a", "b", "c", "a"]);
        });

        it("removes the loaded item and not its duplicate in another page", async () => {
          const items = createNames("item", 150);
          await removeItem(
            await seedAndOpen(["a", ...items, "a"], isReversed),
            isReversed ? 151 : 0,
          );
          expect(await readItems()).toEqual(isReversed ? ["a", ...items] : [...items, "a"]);
        });
      } else {
        it.each([1, 150])("refuses to remove a duplicate %i items apart", async (distance) => {
          const items = ["a", ...createNames("item", distance), "a"];
          const list = await seedAndOpen(items, isReversed);
          const removal = removeItem(list, list.rows[0].index);
          await expect(removal).rejects.toMatchObject({ code: "listItemNotUnique" });
          expect(await readItems()).toEqual(items);
        });
      }
    });

    describe.each([
      ["saving", saveItem],
      ["removing", removeItem],
    ])("%s an item", (_, write) => {
      it.each([
        ["a pop", ["a", "b", "c"], "LPOP key", 1],
        ["a pop that moves a duplicate to its index", ["a", "a", "b"], "LPOP key", 0],
        ["a push of the same value", ["a", "b"], "LPUSH key a", 0],
        ["a pop from a long run of duplicates", Array(300).fill("a"), "LPOP key", 5],
        ["a change of its value", ["a", "b"], "LSET key 1 theirs", 1],
        ["a trim that removes its index", ["a", "b"], "LTRIM key 0 0", 1],
      ])("changes nothing after %s", async (__, items, line, index) => {
        const list = await seedAndOpen(items);
        await runCommand(line);
        const expectedItems = await readItems();
        await expect(write(list, index)).rejects.toMatchObject({ code: "listChanged" });
        expect(await readItems()).toEqual(expectedItems);
      });

      it("succeeds while the list only grows at its tail", async () => {
        const list = await seedAndOpen(["a", "b"]);
        await runCommand("RPUSH key c");
        await write(list, 1);
        expect(await readItems()).not.toContain("b");
      });
    });

    if (context.hasScripting) {
      it("saves an item without a confirmation", async () => {
        const list = await seedAndOpen(["a"]);
        await saveListItem(context.sender, list, list.rows[0], NEW);
        expect(await readItems()).toEqual(["new"]);
      });
    } else {
      it("asks for a confirmation before it saves an item", async () => {
        const list = await seedAndOpen(["a"]);
        const save = saveListItem(context.sender, list, list.rows[0], NEW);
        await expect(save).rejects.toMatchObject({ code: "listSetNeedsConfirmation" });
        expect(await readItems()).toEqual(["a"]);
      });
    }
  });
