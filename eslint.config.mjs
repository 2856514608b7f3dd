import js from "@eslint/js";
import prettier from "eslint-config-prettier";
import reactHooks from "eslint-plugin-react-hooks";
import { defineConfig } from "eslint/config";
import globals from "globals";
import typescript from "typescript-eslint";

const NATIVE_MODULES = [
  "@dr.pogodin/react-native-fs",
  "@react-native-async-storage/async-storage",
  "@react-native-clipboard/clipboard",
  "@react-native-community/netinfo",
  "@react-native-menu/menu",
  "react-native-bootsplash",
  "react-native-keychain",
  "react-native-quick-crypto",
  "react-native-share",
  "react-native-tcp-socket",
];
const UI_LAYER = ["components", "navigators", "providers", "hooks", "react", "react-native"];
const DEVICE_LAYER = ["adapters/native", ...NATIVE_MODULES];

/** Forbids `files` to import `modules`, their subpaths, development code and parent paths. */
const forbidImports = (files, modules) => ({
  files,
  rules: {
    "no-restricted-imports": [
      "error",
      {
        paths: [{ name: "lucide-react-native", allowTypeImports: true }],
        patterns: [
          {
            regex: `^(${["dev", "benchmarks", "__tests__", ...modules].join("|")})(/|$)`,
            message: "This import crosses a layer boundary. See docs/architecture.md.",
          },
          { regex: "^(\\.\\./|node:)", message: "Use an absolute import from src/." },
        ],
      },
    ],
  },
});

export default defineConfig(
  { ignores: ["android", "ios", "build", "test-results"] },
  js.configs.recommended,
  {
    files: ["**/*.{js,mjs}"],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: ["__tests__/**"],
    extends: [typescript.configs.strictTypeChecked, reactHooks.configs.flat.recommended],
    languageOptions: {
      parserOptions: { project: ["tsconfig.json", "dev/tsconfig.json"] },
    },
    rules: {
      eqeqeq: "error",
      "@typescript-eslint/consistent-type-imports": "error",
      "@typescript-eslint/explicit-module-boundary-types": "error",
      "@typescript-eslint/no-confusing-void-expression": ["error", { ignoreArrowShorthand: true }],
      "@typescript-eslint/restrict-template-expressions": ["error", { allowNumber: true }],
    },
  },
  {
    files: ["__tests__/**/*.{ts,tsx}"],
    extends: [typescript.configs.recommended],
  },
  {
    // ByteString values and wire protocols contain control characters.
    rules: { "no-control-regex": "off" },
  },
  {
    files: ["src/**"],
    rules: {
      "no-console": "error",
      "no-restricted-globals": ["error", "Buffer", "TextDecoder", "URL", "crypto", "fetch"],
      "no-restricted-properties": [
        "error",
        ...["toSorted", "toReversed", "toSpliced", "throwIfAborted"].map((property) => ({
          property,
          message: "React Native's runtime does not provide it.",
        })),
      ],
    },
  },
  forbidImports(["src/**"], DEVICE_LAYER),
  forbidImports(["src/stores/**"], [...DEVICE_LAYER, ...UI_LAYER]),
  forbidImports(["src/services/**"], [...DEVICE_LAYER, ...UI_LAYER, "stores"]),
  forbidImports(["src/redis/**"], [...DEVICE_LAYER, ...UI_LAYER, "stores", "services", "ssh"]),
  forbidImports(["src/ssh/**"], [...DEVICE_LAYER, ...UI_LAYER, "stores", "services", "redis"]),
  forbidImports(
    ["src/helpers/**"],
    [...DEVICE_LAYER, ...UI_LAYER, "stores", "services", "redis", "ssh"],
  ),
  forbidImports(["src/adapters/native/**"], ["components", "stores", "services", "redis", "ssh"]),
  prettier,
);
