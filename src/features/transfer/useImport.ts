import { useCallback, useEffect, useRef, useState } from 'react';
import {
  ImportRefused,
  MAX_IMPORT_BYTES,
  readImportFile,
  runImport,
  type FolderId,
  type ImportFile,
  type ImportCounts,
} from '@/core';
import { pickFile, readSharedFile } from '@/device/storage/files';
import type { SharedFile } from '@/device/types';
import { editFailureText } from '@/features/common/runEdit';
import { useWorkspace } from '@/features/account/workspace';
import { log } from '@/features/log/log';
import { refusalText } from './importText';
import { pauseUnless } from './pause';

export interface ChosenFile {
  name: string;
  file: ImportFile;
}

export type ImportStep =
  | { kind: 'choosing'; error?: string }
  | { kind: 'reading' }
  | (ChosenFile & { kind: 'found'; error?: string })
  | (ChosenFile & { kind: 'importing' | 'done' | 'cancelled'; counts: ImportCounts });

interface Import {
  step: ImportStep;
  /** Without a file that was shared, it opens the picker. */
  choose(shared?: SharedFile): Promise<void>;
  start(chosen: ChosenFile, into: FolderId): Promise<void>;
  cancel(): void;
}

export function useImport(): Import {
  const workspace = useWorkspace();
  const [step, setStep] = useState<ImportStep>({ kind: 'choosing' });
  const job = useRef<AbortController>(null);
  const cancel = useCallback(() => job.current?.abort(), []);
  useEffect(() => cancel, [cancel]);

  const choose = useCallback(async (shared?: SharedFile) => {
    const { signal } = (job.current = new AbortController());
    try {
      const picked = await (shared ? readSharedFile(shared, MAX_IMPORT_BYTES) : pickFile(MAX_IMPORT_BYTES));
      if (picked.kind === 'cancelled') return;
      if (picked.kind === 'tooLarge') throw new ImportRefused('tooLarge');
      setStep({ kind: 'reading' });
      setStep({ kind: 'found', name: picked.name, file: await readImportFile(picked.bytes, pauseUnless(signal)) });
    } catch (error) {
      if (signal.aborted) return setStep({ kind: 'choosing' });
      if (!(error instanceof ImportRefused)) log.failure('reading a file', error);
      setStep({ kind: 'choosing', error: refusalText(error) });
    }
  }, []);

  async function start({ name, file }: ChosenFile, into: FolderId): Promise<void> {
    const { signal } = (job.current = new AbortController());
    const report = (counts: ImportCounts): void => setStep({ kind: 'importing', name, file, counts });
    try {
      report({ added: 0, merged: 0, unchanged: 0, highlights: 0 });
      const counts = await runImport(workspace, file, {
        into,
        readLaterTag: (await workspace.articles.readLater.settings()).tag,
        signal,
        onProgress: report,
      });
      setStep({ kind: signal.aborted ? 'cancelled' : 'done', name, file, counts });
    } catch (error) {
      setStep({ kind: 'found', name, file, error: editFailureText(error) });
    }
  }

  return { step, choose, start, cancel };
}
