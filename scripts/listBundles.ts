import { readFileSync } from 'node:fs';

const PLATFORMS = ['ios', 'android'] as const;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

/** The bytecode files that `expo export` wrote to `dist/`. */
export function listBundles(): { platform: string; bundlePath: string }[] {
  const { fileMetadata } = JSON.parse(readFileSync('dist/metadata.json', 'utf8')) as ExportMetadata;
  return PLATFORMS.map((platform) => ({
    platform,
    bundlePath: `dist/${fileMetadata[platform].bundle}`,
  }));
}
