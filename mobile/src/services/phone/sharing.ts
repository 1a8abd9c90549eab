import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import type { SharedFile } from '../types';

export async function shareFile({ fileName, mimeType, contents }: SharedFile): Promise<void> {
  // On Android the receiving app can read a file after `shareAsync` resolves, so the next call deletes it.
  const directory = new Directory(Paths.cache, 'exports');
  if (directory.exists) {
    directory.delete();
  }
  directory.create();

  const file = new File(directory, fileName);
  file.create();
  file.write(contents);
  await shareAsync(file.uri, { mimeType });
}
