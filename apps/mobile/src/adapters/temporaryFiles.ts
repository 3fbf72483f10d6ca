import { Directory, File, Paths } from "expo-file-system";

/** On Android, an interrupted compression leaves its output, named by a UUID, in the cache root. */
const COMPRESSOR_OUTPUT_PATTERN = /\/[0-9a-f-]{36}\.mp4$/;

/** Holds the rider's shared and picked files, so that a sign-out or a deletion can remove them all. */
function getTemporaryDirectory(): Directory {
  return new Directory(Paths.cache, "temporary");
}

/** Returns a file that does not exist yet. An earlier file named `fileName` is deleted. */
export function prepareTemporaryFile(fileName: string): File {
  const directory = getTemporaryDirectory();
  directory.create({ idempotent: true });
  const file = new File(directory, fileName);
  if (file.exists) file.delete();
  return file;
}

/** Moves a library's output file out of that library's cache directory, and returns its new URI. */
export async function moveToTemporaryDirectory(uri: string): Promise<string> {
  const source = new File(uri);
  const destination = prepareTemporaryFile(source.name);
  await source.move(destination);
  return destination.uri;
}

export async function clearTemporaryFiles(): Promise<void> {
  const directory = getTemporaryDirectory();
  if (directory.exists) directory.delete();
  for (const entry of new Directory(Paths.cache).list()) {
    if (COMPRESSOR_OUTPUT_PATTERN.test(entry.uri)) entry.delete();
  }
}
