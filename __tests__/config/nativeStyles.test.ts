// The preview compiles class names to CSS. These tests compile them as Metro does for a phone.
import { readFileSync, readdirSync } from "node:fs";
import typescript from "typescript";

import { compileNativeStyles } from "__tests__/support/nativeStyles";
import { COLORS, FONT_FAMILIES } from "config/theme";

/** A JSX attribute, constant, property or call whose strings are class names. */
const CLASS_HOLDER_NAME = /^(\w*[cC]lassName|\w+_CLASSES|clsx)$/;

const getHolderName = (node) => (node.name ?? node.expression)?.getText() ?? "";

const findClassNames = (node, isInHolder = false): string[] => {
  if (typescript.isStringLiteralLike(node)) {
    return isInHolder ? node.text.split(" ") : [];
  }
  if (isInHolder && typescript.isTemplateExpression(node)) {
    // A name with a substitution comes from the safelist.
    return node
      .getText()
      .slice(1, -1)
      .replace(/\S*\$\{.*?\}\S*/g, "")
      .split(" ");
  }
  const isComparison =
    typescript.isBinaryExpression(node) && /^[=!]==$/.test(node.operatorToken.getText());
  const isHolder = !isComparison && (isInHolder || CLASS_HOLDER_NAME.test(getHolderName(node)));
  return node.getChildren().flatMap((child) => findClassNames(child, isHolder));
};

const readClassNames = (): string[] => {
  const names = readdirSync("src", { recursive: true, encoding: "utf8" })
    .filter((filePath) => filePath.endsWith(".tsx"))
    .flatMap((filePath) => {
      const text = readFileSync(`src/${filePath}`, "utf8");
      return findClassNames(
        typescript.createSourceFile(filePath, text, typescript.ScriptTarget.Latest, true),
      );
    });
  return [...new Set(names)].filter(Boolean);
};

let classNames: string[];
let rules;

beforeAll(async () => {
  const { safelist, styleData } = await compileNativeStyles();
  rules = styleData.rules;
  classNames = [...readClassNames(), ...safelist];
});

const getDeclarations = (className: string) =>
  rules[className]?.n?.flatMap((rule) => rule.d ?? []).flat() ?? [];

it("finds the class names of attributes, constants and calls", () => {
  expect(classNames).toEqual(expect.arrayContaining(["px-page", "text-title", "opacity-40"]));
});

it("compiles every class name to a native style", () => {
  expect(classNames.filter((name) => getDeclarations(name).length === 0)).toEqual([]);
});

it("uses no class that declares a variable, which would remount its view", () => {
  expect(classNames.filter((name) => rules[name]?.variables)).toEqual([]);
});

it("reads only the variables that the theme provides", () => {
  const declarations = JSON.stringify(classNames.map(getDeclarations));
  const variables = Array.from(declarations.matchAll(/"--([\w-]+)"/g), ([, name]) => name);
  expect(Object.keys(COLORS.dark)).toEqual(expect.arrayContaining(variables));
});

it.each(Object.entries(FONT_FAMILIES))("compiles font-%s to the font %s", (name, fontFamily) => {
  expect(getDeclarations(`font-${name}`)).toEqual([{ fontFamily }]);
});
