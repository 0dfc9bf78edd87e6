import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

function getSharedFileDirectory(): Directory {
  return new Directory(Paths.cache, 'shared-files');
}

export async function shareText(text: string): Promise<void> {
  await Share.share({ message: text });
}

/** The file stays, because an Android app can read it after the share sheet has closed. */
export async function shareJsonFile(fileName: string, json: string): Promise<void> {
  const file = new File(getSharedFileDirectory(), fileName);
  file.create({ intermediates: true, overwrite: true });
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}

export async function deleteSharedFiles(): Promise<void> {
  const directory = getSharedFileDirectory();
  if (directory.exists) directory.delete();
}
