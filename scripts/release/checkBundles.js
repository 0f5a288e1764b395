import assert from "node:assert/strict";
import { readFileSync, statSync } from "node:fs";
import path from "node:path";
import { createTemporaryDirectory, runProgram } from "./processes.js";

const MAX_BUNDLE_BYTES = 6_500_000;
const FORBIDDEN_SOURCE_PATTERNS = [
  /^\/(dev|tests|benchmarks|scripts)\//,
  /^\/functions\/(?!domain\/)/,
  /node_modules\/firebase-(admin|functions)\//,
  /admob|mobile-ads|applovin|fbads|unity-ads/i,
];

export function checkBundles() {
  const outputDirectory = createTemporaryDirectory();
  runProgram("npx", [
    "expo",
    "export",
    "--platform",
    "ios",
    "--platform",
    "android",
    "--source-maps",
    "--output-dir",
    outputDirectory,
  ]);
  const { fileMetadata } = readJson(path.join(outputDirectory, "metadata.json"));

  for (const platform of ["ios", "android"]) {
    const bundlePath = path.join(outputDirectory, fileMetadata[platform].bundle);
    const { size } = statSync(bundlePath);
    const { sources } = readJson(`${bundlePath}.map`);
    console.log(`${platform} Hermes bundle: ${size} bytes, ${sources.length} modules`);

    assert.equal(path.extname(bundlePath), ".hbc");
    assert.ok(size <= MAX_BUNDLE_BYTES, `the ${platform} bundle exceeds ${MAX_BUNDLE_BYTES} bytes`);
    assert.ok(sources.includes("/App.js"), "source paths must be relative to the repository root");
    assert.deepEqual(
      sources.filter((source) => FORBIDDEN_SOURCE_PATTERNS.some((pattern) => pattern.test(source))),
      [],
    );
  }
}

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, "utf8"));
}
