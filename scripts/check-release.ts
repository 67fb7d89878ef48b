import assert from "node:assert";
import { readFileSync, statSync } from "node:fs";

const MAX_BYTES = 5_600_000;

const { fileMetadata } = JSON.parse(readFileSync("dist/metadata.json", "utf8"));

for (const platform of ["ios", "android"]) {
  const bundle = `dist/${fileMetadata[platform].bundle}`;
  const sources: string[] = JSON.parse(readFileSync(`${bundle}.map`, "utf8")).sources;
  const { size } = statSync(bundle);

  assert(sources.includes("/src/App.tsx"), "The source map's paths are not in the form expected");
  assert.deepEqual(
    sources.filter((source) => /^\/(dev|tests)\//.test(source)),
    [],
    "Only src/ may ship",
  );
  assert(size < MAX_BYTES, `The ${platform} bytecode is ${size} bytes, over ${MAX_BYTES}`);
  console.log(`${platform}: ${size} bytes of bytecode, nothing from dev/`);
}
