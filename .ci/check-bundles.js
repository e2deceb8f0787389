import assert from 'node:assert/strict';
import { readdir, readFile } from 'node:fs/promises';
import path from 'node:path';

const NON_PRODUCT_DIRECTORY = /(^|\/)(dev|test|e2e|server)\//;

async function listProjectSources(exportDirectory, platform) {
  const bundleDirectory = path.join(exportDirectory, '_expo/static/js', platform);
  const sources = [];
  for (const fileName of (await readdir(bundleDirectory)).filter((name) => name.endsWith('.map'))) {
    sources.push(...JSON.parse(await readFile(path.join(bundleDirectory, fileName), 'utf8')).sources);
  }
  return sources.filter((source) => !source.includes('node_modules/'));
}

for (const platform of ['ios', 'android']) {
  const sources = await listProjectSources(process.argv[2], platform);
  assert.ok(sources.includes('/App.js'), `The ${platform} source map does not list /App.js`);
  const unexpectedSources = sources.filter((source) => NON_PRODUCT_DIRECTORY.test(source));
  assert.deepEqual(unexpectedSources, [], `The ${platform} bundle contains ${unexpectedSources.join(', ')}`);
  console.log(`${platform}: ${sources.length} project modules, none from dev/`);
}
