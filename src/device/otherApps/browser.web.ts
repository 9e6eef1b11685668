import { isWebLink } from '@/core/links/webAddress';

let loginTab: Window | null = null;

export async function openInBrowser(url: string): Promise<boolean> {
  if (!isWebLink(url)) return false;
  open(url, '_blank', 'noopener,noreferrer');
  return true;
}

export async function openLoginTab(url: string): Promise<boolean> {
  loginTab = isWebLink(url) ? open(url, '_blank') : null;
  return loginTab !== null;
}

export function closeLoginTab(): void {
  loginTab?.close();
}
