import { runMetro } from "metro";
import { readFile } from "node:fs/promises";
import http from "node:http";
import path from "node:path";
import postcss from "postcss";
import tailwindcss from "tailwindcss";

import { FONT_FAMILIES } from "config/theme";
import { PROJECT_ROOT, previewMetroConfig } from "dev/preview/metroConfig";
import { attachSocketProxy } from "dev/preview/socketProxy";
import { LOOPBACK_HOST, listenOnLoopback } from "dev/servers/processes";

const DEFAULT_PORT = 5173;
const BUNDLE_PATH = "/dev/preview/entry.bundle";

const readProjectFile = (filePath: string): Promise<Buffer> =>
  readFile(path.join(PROJECT_ROOT, filePath));

const buildStylesheet = async (): Promise<string> => {
  const from = path.join(PROJECT_ROOT, "global.css");
  const { css } = await postcss(tailwindcss()).process(await readFile(from), { from });
  const fontFaces = Object.values(FONT_FAMILIES).map(
    (family) => `@font-face { font-family: "${family}"; src: url("/fonts/${family}.ttf"); }`,
  );
  return [...fontFaces, css].join("\n");
};

const ROUTES = new Map<string, { type: string; getBody: () => Promise<Buffer | string> }>([
  ["/", { type: "text/html", getBody: () => readProjectFile("dev/preview/index.html") }],
  ["/styles.css", { type: "text/css", getBody: buildStylesheet }],
]);
for (const family of Object.values(FONT_FAMILIES)) {
  const getBody = (): Promise<Buffer> => readProjectFile(`src/assets/fonts/${family}.ttf`);
  ROUTES.set(`/fonts/${family}.ttf`, { type: "font/ttf", getBody });
}

const startPreviewServer = async (): Promise<void> => {
  const metroServer = await runMetro(previewMetroConfig, { watch: true });

  const server = http.createServer((request, response) => {
    const [pathname = ""] = (request.url ?? "").split("?");
    const route = ROUTES.get(pathname);
    if (route) {
      route.getBody().then(
        (body) => response.writeHead(200, { "Content-Type": route.type }).end(body),
        (error: unknown) => response.writeHead(500).end(String(error)),
      );
    } else if (pathname === BUNDLE_PATH) {
      metroServer.processRequest(request, response, () => response.writeHead(500).end());
    } else {
      response.writeHead(404).end();
    }
  });

  const port = await listenOnLoopback(server, Number(process.env.PORT ?? DEFAULT_PORT));
  const origin = `http://${LOOPBACK_HOST}:${port}`;
  attachSocketProxy(server, origin);

  console.log("Building the preview. The first build takes about a minute.");
  const bundle = await fetch(`${origin}${BUNDLE_PATH}?platform=web&dev=false&minify=false`);
  const bundleText = await bundle.text();
  if (!bundle.ok) {
    console.error(bundleText);
  }
  console.log(`Preview: ${origin} (add ?empty to start as a fresh install)`);
};

void startPreviewServer();
