import { readFileSync, statSync } from 'node:fs';

import { findDevelopmentSources } from './findDevelopmentSources';
import { listBundles } from './listBundles';

for (const { platform, bundlePath } of listBundles()) {
  const sourceMap = readFileSync(`${bundlePath}.map`, 'utf8');
  const { sources } = JSON.parse(sourceMap) as { sources: string[] };
  const developmentSources = findDevelopmentSources(sources);
  if (developmentSources.length > 0) {
    console.error(`The ${platform} bundle contains development code:`, developmentSources);
    process.exitCode = 1;
  }
  const sizeMegabytes = (statSync(bundlePath).size / 1_000_000).toFixed(2);
  console.log(`${platform}: ${sizeMegabytes} MB of bytecode from ${sources.length} modules`);
}
