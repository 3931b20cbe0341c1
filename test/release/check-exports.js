// Run after `npm run export:phones`. Reads what went into each bundle from its source map.
const assert = require('node:assert/strict');
const fs = require('node:fs');

const MAX_ANDROID_BYTES = 5_400_000;

const readJson = (file) => JSON.parse(fs.readFileSync(file, 'utf8'));
const { fileMetadata } = readJson('dist/metadata.json');

for (const platform of ['android', 'ios']) {
  const bundle = `dist/${fileMetadata[platform].bundle}`;
  const { sources } = readJson(`${bundle}.map`);
  assert(sources.includes('/src/api/photos.ts'), `The ${platform} bundle lacks the device ports.`);
  const strays = sources.filter((source) => /^\/(dev|test)\/|wearline-dev/.test(source));
  assert.deepEqual(strays, [], `The ${platform} bundle holds files from dev/ or test/.`);

  const { size } = fs.statSync(bundle);
  console.log(`${platform}: ${sources.length} files, none from dev/ or test/, ${size} bytes`);
  if (platform === 'android')
    assert(size < MAX_ANDROID_BYTES, 'The Android bytecode is over 5.4 MB.');
}
