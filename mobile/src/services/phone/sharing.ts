import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { SharedFile } from '../types';
import { logFailure } from './logFailure';

const DIRECTORY_NAME = 'exports';

function deleteDirectory(): void {
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  if (directory.exists) directory.delete();
}

export function deleteSharedFiles(): void {
  logFailure('deleteSharedFiles', Promise.resolve().then(deleteDirectory));
}

/** Keeps the file, because on Android the receiving app can read it after `shareAsync` resolves. */
export async function shareFile({ fileName, mimeType, contents }: SharedFile): Promise<void> {
  deleteDirectory();
  const directory = new Directory(Paths.cache, DIRECTORY_NAME);
  directory.create();

  const file = new File(directory, fileName);
  file.create();
  file.write(contents);
  await shareAsync(file.uri, { mimeType });
}
