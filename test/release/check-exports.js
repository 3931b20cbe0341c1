// Exports the Android and iOS bundles, and checks what went into them and how large they are.
const assert = require('node:assert/strict');
const { execSync } = require('node:child_process');
const fs = require('node:fs');

const MAX_ANDROID_BYTES = 5_400_000;

const readJson = (file) => JSON.parse(fs.readFileSync(file, 'utf8'));

function exportBundles(options) {
  execSync(`npm run -s expo:offline -- export ${options}`, {
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  return Object.values(readJson('dist/metadata.json').fileMetadata).map(
    ({ bundle }) => `dist/${bundle}`,
  );
}

for (const bundle of exportBundles('--platform android --platform ios --source-maps')) {
  const { sources } = readJson(`${bundle}.map`);
  assert(sources.includes('/src/api/photos.ts'), `${bundle} lacks the device ports.`);
  const strays = sources.filter((source) => /^\/(dev|test)\/|wearline-dev/.test(source));
  assert.deepEqual(strays, [], `${bundle} holds files from dev/ or test/.`);
  console.log(`${bundle}: ${sources.length} files, none from dev/ or test/`);
}

// Without a source map the debug information stays in the bytecode, so this is the larger figure.
const { size } = fs.statSync(exportBundles('--platform android')[0]);
console.log(`Android bytecode: ${size} bytes`);
assert(size < MAX_ANDROID_BYTES, `That is over ${MAX_ANDROID_BYTES}.`);
