import { shareText } from '../otherApps/shareOut';
import type { PickedFile, SharedFile, TextFile } from '../types';

const DOWNLOAD_START_MS = 60_000;

export async function pickFile(maxBytes: number): Promise<PickedFile> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true });
  await new Promise((resolve) => {
    input.onchange = input.oncancel = resolve;
    document.body.appendChild(input).click();
  });
  input.remove();
  const file = input.files?.[0];
  return file ? read(file, file.name, maxBytes) : { kind: 'cancelled' };
}

export async function readSharedFile({ uri, name }: SharedFile, maxBytes: number): Promise<PickedFile> {
  const file = await (await fetch(uri)).blob();
  URL.revokeObjectURL(uri);
  return read(file, name, maxBytes);
}

async function read(file: Blob, name: string, maxBytes: number): Promise<PickedFile> {
  if (file.size > maxBytes) return { kind: 'tooLarge', name, size: file.size };
  return { kind: 'picked', name, bytes: new Uint8Array(await file.arrayBuffer()) };
}

export async function saveTextFile({ name, mimeType, text }: TextFile): Promise<boolean> {
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  return true;
}

export const shareTextFile = ({ name }: TextFile): Promise<void> => shareText(name);

export function forgetSharedFiles(): void {}
