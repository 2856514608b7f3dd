import path from "node:path";

const DEVELOPMENT_DIRECTORIES = ["dev", "benchmarks", "__tests__"];

/** Returns the entries of a source map's `sources` that no release may contain. */
export const findDevelopmentModules = (
  modulePaths: readonly string[],
  projectDirectory: string,
): string[] =>
  modulePaths
    .map((modulePath) =>
      path.relative(projectDirectory, path.resolve(projectDirectory, modulePath)),
    )
    .filter((relativePath) =>
      DEVELOPMENT_DIRECTORIES.some((directory) => relativePath.startsWith(directory + path.sep)),
    );
