import { readFileSync, statSync } from 'node:fs';

import { findDevelopmentSources } from './findDevelopmentSources';

interface ExportMetadata {
  fileMetadata: Record<'ios' | 'android', { bundle: string }>;
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Value;
}

const { fileMetadata } = readJson<ExportMetadata>('dist/metadata.json');

for (const platform of ['ios', 'android'] as const) {
  const bundlePath = `dist/${fileMetadata[platform].bundle}`;
  const { sources } = readJson<{ sources: string[] }>(`${bundlePath}.map`);
  const developmentSources = findDevelopmentSources(sources);
  if (developmentSources.length > 0) {
    console.error(`The ${platform} bundle contains development code:`, developmentSources);
    process.exitCode = 1;
  }
  const sizeMegabytes = (statSync(bundlePath).size / 1_000_000).toFixed(2);
  console.log(`${platform}: ${sizeMegabytes} MB of bytecode from ${sources.length} modules`);
}
