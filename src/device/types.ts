/** Small settings that can be read before the first frame. */
export interface Preferences {
  get(name: string): string | null;
  set(name: string, value: string): void;
  remove(name: string): void;
  clear(): Promise<void>;
}

export interface TitledLink {
  title: string;
  url: string;
}

export interface SharedText {
  text: string;
  subject?: string;
}

/** For `readSharedFile`. The name is empty where the other app gives none. */
export interface SharedFile {
  uri: string;
  name: string;
}

export type Share = SharedText | SharedFile;

export type TaskOutcome = 'handedOver' | 'notInstalled';

/** `unprotected` means that the device has neither a PIN nor biometrics to ask for. */
export type AuthenticationOutcome = 'approved' | 'refused' | 'unprotected';

export type PickedFile =
  | { kind: 'picked'; name: string; bytes: Uint8Array }
  | { kind: 'tooLarge'; name: string; size: number }
  | { kind: 'cancelled' };

export interface TextFile {
  name: string;
  mimeType: string;
  text: string;
}
