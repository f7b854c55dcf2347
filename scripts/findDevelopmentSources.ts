const APP_SOURCE = '/src/App.tsx';
const DEVELOPMENT_SOURCE_PATTERN = /^\/(dev|test|e2e|bench|scripts|node_modules\/square)\//;

/** `sources` are the paths in a source map, which Expo makes relative to the project root. */
export function findDevelopmentSources(sources: string[]): string[] {
  if (!sources.includes(APP_SOURCE)) {
    throw new Error(`The source map lacks ${APP_SOURCE}, so its paths have an unexpected format.`);
  }
  return sources.filter((source) => DEVELOPMENT_SOURCE_PATTERN.test(source));
}
