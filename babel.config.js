module.exports = {
  presets: ["module:@react-native/babel-preset", "nativewind/babel"],
  plugins: [
    "@babel/plugin-transform-class-static-block",
    "@babel/plugin-transform-export-namespace-from",
    [
      "module-resolver",
      {
        cwd: __dirname,
        root: ["./src"],
        extensions: [".ts", ".tsx"],
        alias: { "^(dev|benchmarks|__tests__)/(.+)": "./\\1/\\2" },
      },
    ],
  ],
};
