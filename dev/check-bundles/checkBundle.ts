import assert from "node:assert/strict";
import { globSync, readFileSync } from "node:fs";
import path from "node:path";

import { RELEASE_SETTINGS, runExpo } from "./runExpo";

/** An index source map, with one section for each module. */
type SourceMap = { sections: { map: { sources: string[]; sourcesContent?: (string | null)[] } }[] };

const ENTRY_SOURCE = "/apps/mobile/index.ts";
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e)\/|\.test\.tsx?$/;
const QUOTED_URL_PATTERN = /["'`]https?:\/\/[\w.-]+/g;

/** Exports the release bundle of `platform`, asserts what it contains, and returns its size in bytes. */
export function checkBundle(platform: string, outputDirectory: string): number {
  runExpo(["export", "--platform", platform, "--output-dir", outputDirectory, "--source-maps", "--no-bytecode"]);
  const [bundlePath] = globSync(path.join(outputDirectory, `_expo/static/js/${platform}/*.js`));
  assert.ok(bundlePath, `expo export wrote no ${platform} bundle to ${outputDirectory}`);

  const bundle = readFileSync(bundlePath);
  assert.ok(bundle.includes(RELEASE_SETTINGS.EXPO_PUBLIC_API_URL), "The bundle must contain EXPO_PUBLIC_API_URL");
  checkSources(JSON.parse(readFileSync(`${bundlePath}.map`, "utf8")));
  return bundle.length;
}

function checkSources({ sections }: SourceMap): void {
  const ownSources = sections
    .flatMap(({ map }) =>
      map.sources.map((sourcePath, index) => ({ sourcePath, content: map.sourcesContent?.[index] ?? "" })),
    )
    .filter(({ sourcePath }) => !sourcePath.includes("/node_modules/"));
  const ownPaths = ownSources.map(({ sourcePath }) => sourcePath);
  const developmentPaths = ownPaths.filter((sourcePath) => DEVELOPMENT_SOURCE_PATTERN.test(sourcePath));
  const hardCodedUrls = ownSources.flatMap(({ sourcePath, content }) =>
    (content.match(QUOTED_URL_PATTERN) ?? []).map((url) => `${sourcePath}: ${url}`),
  );

  // DEVELOPMENT_SOURCE_PATTERN relies on paths that start at the repository's root.
  assert.ok(ownPaths.includes(ENTRY_SOURCE), `The source map must list ${ENTRY_SOURCE}`);
  assert.deepEqual(developmentPaths, [], `The bundle contains development code: ${developmentPaths.join(", ")}`);
  assert.deepEqual(hardCodedUrls, [], `Product code names a host: ${hardCodedUrls.join(", ")}`);
}

/** Asserts that `export:embed`, which Gradle and Xcode run for a release, rejects an unsafe setting. */
export function checkReleaseSettingsValidation(outputDirectory: string): void {
  const bundlePath = path.join(outputDirectory, "rejected.bundle");

  function embedBundle(settings: Record<string, string>): void {
    const cliArguments = ["export:embed", "--platform", "android", "--dev", "false", "--bundle-output", bundlePath];
    runExpo(cliArguments, { ...RELEASE_SETTINGS, ...settings });
  }

  assert.throws(() => embedBundle({ EXPO_PUBLIC_API_URL: "" }), /EXPO_PUBLIC_API_URL must be/);
  assert.throws(() => embedBundle({ EXPO_PUBLIC_API_URL: "http://api.gravelnote.invalid" }), /API_URL must be/);
  assert.throws(() => embedBundle({ EXPO_PUBLIC_MAPBOX_TOKEN: "sk.secret" }), /EXPO_PUBLIC_MAPBOX_TOKEN must be/);
}
