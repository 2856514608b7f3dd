const ES_MODULE_PACKAGES = [
  "@exodus/bytes",
  "@noble/hashes",
  "@peculiar",
  "asn1js",
  "d3-.*",
  "internmap",
  "jsonc-parser",
  "(jest-)?react-native.*",
  "@react-native.*",
  "@react-navigation",
  "@gorhom",
  "@shopify/flash-list",
  "lucide-react-native",
  "nativewind",
  "standard-navigation",
];

const commonOptions = {
  transform: { "\\.(m?js|tsx?)$": "babel-jest" },
  transformIgnorePatterns: [`node_modules/(?!(${ES_MODULE_PACKAGES.join("|")})/)`],
};

module.exports = {
  testTimeout: 30_000,
  maxWorkers: "100%",
  projects: [
    {
      ...commonOptions,
      displayName: "logic",
      testMatch: ["<rootDir>/__tests__/**/*.test.ts"],
      testPathIgnorePatterns: ["/__tests__/integration/"],
    },
    {
      ...commonOptions,
      displayName: "components",
      preset: "@react-native/jest-preset",
      testMatch: ["<rootDir>/__tests__/**/*.test.tsx"],
      resolver: "react-native-reanimated/jest/resolver",
      setupFiles: ["react-native-gesture-handler/jestSetup", "@shopify/flash-list/jestSetup"],
      setupFilesAfterEnv: ["<rootDir>/__tests__/support/setUpComponents.ts"],
    },
    {
      ...commonOptions,
      displayName: "integration",
      testMatch: ["<rootDir>/__tests__/integration/**/*.test.ts"],
    },
  ],
};
