import { saveTextFile, shareTextFile } from '@/device/storage/files';
import { showToast } from '@/ui';

const MIME_TYPES = { html: 'text/html', csv: 'text/csv', md: 'text/markdown' };

export type ExportWay = 'save' | 'share';

interface Export {
  of: 'bookmarks' | 'highlights';
  format: keyof typeof MIME_TYPES;
  text: string;
}

/** By the phone's calendar, as 2027-03-04. */
function today(): string {
  const now = new Date();
  return [now.getFullYear(), now.getMonth() + 1, now.getDate()].map((part) => String(part).padStart(2, '0')).join('-');
}

/** Says `saved` only of a file that was saved: what another app does with one is not known. */
export async function deliverExport(way: ExportWay, { of, format, text }: Export, saved: string): Promise<void> {
  const file = { name: `${of}-${today()}.${format}`, mimeType: MIME_TYPES[format], text };
  if (way === 'share') await shareTextFile(file);
  else if (await saveTextFile(file)) showToast(saved);
}
