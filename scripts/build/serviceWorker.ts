import { join } from "node:path";
import { APP_PATH } from "core/api/common";

/** The worker is served from the app's path, which makes that path its scope. */
export async function writeServiceWorker(folder: string) {
  // Loaded late: it takes a second, and most starts build nothing.
  const { generateSW } = await import("workbox-build");
  const { warnings } = await generateSW({
    swDest: join(folder, "sw.js"),
    globDirectory: folder,
    globPatterns: ["**/*"],
    maximumFileSizeToCacheInBytes: 32 * 1024 * 1024,
    // A name with a hash in it is taken from the browser's cache, and not downloaded twice.
    dontCacheBustURLsMatching: /[.-][0-9a-f]{32}[.@]/,
    modifyURLPrefix: { "": APP_PATH },
    navigateFallback: `${APP_PATH}index.html`,
    // No skipWaiting: an open app still needs the files of its own version.
    clientsClaim: true,
    inlineWorkboxRuntime: true,
    mode: "production",
    sourcemap: false,
  });
  // A warning means a file was left out, and the app would not open offline.
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
}
