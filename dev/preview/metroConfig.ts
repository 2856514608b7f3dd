import { getDefaultConfig, mergeConfig } from "@react-native/metro-config";
import path from "node:path";

export const PROJECT_ROOT = path.join(__dirname, "../..");

/** Metro for the browser. Its only resolver rule selects the renderer, react-native-web. */
export const previewMetroConfig = mergeConfig(getDefaultConfig(PROJECT_ROOT), {
  watchFolders: [PROJECT_ROOT],
  resolver: {
    platforms: ["web"],
    resolverMainFields: ["browser", "module", "main"],
    unstable_conditionNames: ["browser"],
    blockList: [/[/\\](android|ios|\.git|test-results)[/\\]/],
    resolveRequest: (context, moduleName, platform) =>
      context.resolveRequest(
        { ...context, preferNativePlatform: false },
        moduleName === "react-native" ? "react-native-web" : moduleName,
        platform,
      ),
  },
  serializer: { getModulesRunBeforeMainModule: () => [], getPolyfills: () => [] },
  transformer: { assetRegistryPath: "react-native-web/dist/modules/AssetRegistry" },
  reporter: { update: () => undefined },
});
