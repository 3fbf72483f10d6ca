const DEVELOPMENT_PATH = /(^|\/)(dev|test|e2e)\/|\.test\.tsx?$/;

/** Returns the project's own stand-ins and test files among a source map's `sources`. */
export function findDevelopmentSources(sources: string[]): string[] {
  return sources.filter(
    (source) => !source.includes("node_modules/") && DEVELOPMENT_PATH.test(source),
  );
}
