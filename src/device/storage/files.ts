import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import type { PickedFile, SharedFile, TextFile } from '../types';

const sharedFiles = () => new Directory(Paths.cache, 'shared');

export async function pickFile(maxBytes: number): Promise<PickedFile> {
  // No type filter: providers label the same export as text, HTML, CSV or plain bytes.
  const [asset] = (await getDocumentAsync({ copyToCacheDirectory: true })).assets ?? [];
  return asset ? readSharedFile(asset, maxBytes) : { kind: 'cancelled' };
}

/** Reads a file once. A copy that was made for Tassel is then removed; what Android lends by address is not ours. */
export async function readSharedFile({ uri, name }: SharedFile, maxBytes: number): Promise<PickedFile> {
  const file = new File(uri);
  try {
    if (file.size > maxBytes) return { kind: 'tooLarge', name, size: file.size };
    return { kind: 'picked', name, bytes: await file.bytes() };
  } finally {
    if (uri.startsWith('file:') && file.exists) file.delete();
  }
}

/** Writes into a folder that the user picks. False if the user cancels. */
export async function saveTextFile({ name, mimeType, text }: TextFile): Promise<boolean> {
  let folder: Directory;
  try {
    folder = await Directory.pickDirectoryAsync();
  } catch (error) {
    // Its code comes from a class's name, which Android's release builds change.
    if (String(error).includes('cancelled by the user')) return false;
    throw error;
  }
  await folder.createFile(Platform.OS === 'ios' ? freeName(folder, name) : name, mimeType).write(text);
  return true;
}

/** Android numbers a name that is taken, and iOS refuses it. */
function freeName(folder: Directory, name: string): string {
  let free = name;
  for (let copy = 2; new File(folder, free).exists; copy++) free = name.replace(/(\.\w+)?$/, ` ${copy}$&`);
  return free;
}

/** The other app may read the file after this resolves, so it stays until `forgetSharedFiles`. */
export async function shareTextFile({ name, mimeType, text }: TextFile): Promise<void> {
  const file = new File(sharedFiles(), name);
  file.create({ intermediates: true, overwrite: true });
  await file.write(text);
  await shareAsync(file.uri, { mimeType });
}

export function forgetSharedFiles(): void {
  if (sharedFiles().exists) sharedFiles().delete();
}
