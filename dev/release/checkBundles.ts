// Checks everything in a release build that needs neither Xcode nor the Android SDK.
import { execFileSync } from "node:child_process";
import { mkdirSync, readFileSync, rmSync, statSync } from "node:fs";
import path from "node:path";

import { findDevelopmentModules } from "dev/release/bundleContents";

type Platform = "android" | "ios";

interface AutolinkingConfig {
  project: Record<Platform, object | null>;
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

const PLATFORMS: readonly Platform[] = ["android", "ios"];
const PROJECT_DIRECTORY = path.resolve(__dirname, "../..");
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, "build/release");
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: "osx-bin/hermesc",
  linux: "linux64-bin/hermesc",
  win32: "win64-bin/hermesc.exe",
};

const resolvePackageFile = (packageName: string, filePath: string): string =>
  path.join(path.dirname(require.resolve(`${packageName}/package.json`)), filePath);

/** Returns the program's stdout. Its stderr goes to the terminal. */
const runProgram = (program: string, programArguments: readonly string[]): string =>
  execFileSync(program, programArguments, {
    cwd: PROJECT_DIRECTORY,
    encoding: "utf8",
    stdio: ["ignore", "pipe", "inherit"],
  });

const runReactNative = (...cliArguments: string[]): string =>
  runProgram(process.execPath, [resolvePackageFile("react-native", "cli.js"), ...cliArguments]);

const checkAutolinking = (): void => {
  const { project, dependencies } = JSON.parse(runReactNative("config")) as AutolinkingConfig;
  for (const platform of PLATFORMS) {
    if (!project[platform]) {
      throw new Error(`react-native config found no ${platform} project`);
    }
    const linked = Object.values(dependencies).filter(({ platforms }) => platforms[platform]);
    console.log(`${platform}: ${linked.length} native modules are linked`);
  }
};

const runCodegen = (platform: Platform): void => {
  const outputPath = path.join(OUTPUT_DIRECTORY, platform, "codegen");
  runReactNative("codegen", "--platform", platform, "--outputPath", outputPath);
};

/**
 * Returns the bundle's path, and throws when it contains development code. It is not minified,
 * as in Gradle's and Xcode's builds for Hermes.
 */
const buildBundle = (platform: Platform): string => {
  const bundlePath = path.join(OUTPUT_DIRECTORY, platform, "index.bundle");
  const sourceMapPath = `${bundlePath}.map`;
  runReactNative(
    ...["bundle", "--platform", platform, "--dev", "false", "--entry-file", "index.js"],
    ...["--bundle-output", bundlePath, "--sourcemap-output", sourceMapPath],
    ...["--minify", "false", "--assets-dest", path.dirname(bundlePath)],
  );

  const { sources } = JSON.parse(readFileSync(sourceMapPath, "utf8")) as { sources: string[] };
  const developmentModules = findDevelopmentModules(sources, PROJECT_DIRECTORY);
  if (developmentModules.length > 0) {
    throw new Error(`${platform} bundle contains ${developmentModules.join(", ")}`);
  }
  return bundlePath;
};

const compileBytecode = (bundlePath: string): string => {
  const hermescPath = HERMESC_PATHS[process.platform];
  if (!hermescPath) {
    throw new Error(`hermes-compiler has no binary for process.platform ${process.platform}`);
  }
  const bytecodePath = `${bundlePath}.hbc`;
  const hermesc = resolvePackageFile("hermes-compiler", `hermesc/${hermescPath}`);
  // As in a native build, -output-source-map moves the debug information out of the bytecode.
  const flags = ["-O", "-w", "-output-source-map", "-emit-binary"];
  runProgram(hermesc, [...flags, "-out", bytecodePath, bundlePath]);
  return bytecodePath;
};

const formatFileSize = (filePath: string): string =>
  `${(statSync(filePath).size / 1_000_000).toFixed(2)} MB`;

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
checkAutolinking();
for (const platform of PLATFORMS) {
  mkdirSync(path.join(OUTPUT_DIRECTORY, platform), { recursive: true });
  runCodegen(platform);
  const bundlePath = buildBundle(platform);
  const bytecodePath = compileBytecode(bundlePath);
  console.log(
    `${platform}: ${formatFileSize(bundlePath)} of JavaScript, ${formatFileSize(bytecodePath)} of bytecode`,
  );
}
