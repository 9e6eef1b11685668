// Only names that never choose what a page shows. "ref" and "source" often do.
const TRACKING_NAMES = [
  'utm_\\w+|mtm_\\w+|pk_(?:campaign|kwd|keyword|source|medium|content|cid)',
  'gclid|gclsrc|dclid|gbraid|wbraid|gad_source|gad_campaignid|srsltid|_ga|_gl',
  'fbclid|igshid|igsh|mibextid|msclkid|twclid|ttclid|yclid|li_fat_id',
  'mc_cid|mc_eid|_hsenc|_hsmi|__hstc|__hssc|__hsfp|mkt_tok|vero_id|vero_conv|oly_anon_id|oly_enc_id|ck_subscriber_id',
];
const TRACKING = new RegExp(`^(?:${TRACKING_NAMES.join('|')})(?:=|$)`, 'i');

// On these sites "si" names the person who shared the link. Elsewhere it could be anything.
const SHARER_SITES = /^https?:\/\/(?:(?:www\.|m\.|music\.)?youtube\.com|youtu\.be|open\.spotify\.com)\//;

export interface CleanedLink {
  url: string;
  /** The names of the parameters that were removed, each once. */
  removed: string[];
}

/** Works on the text, because `URLSearchParams` would re-encode the parameters that stay. */
export function removeTracking(url: string): CleanedLink {
  const start = url.indexOf('?');
  const hash = url.indexOf('#');
  const end = hash < 0 ? url.length : hash;
  if (start < 0 || start > end) return { url, removed: [] };

  const kept: string[] = [];
  const removed = new Set<string>();
  for (const pair of url.slice(start + 1, end).split('&')) {
    if (TRACKING.test(pair) || (pair.startsWith('si=') && SHARER_SITES.test(url)))
      removed.add(pair.split('=', 1).join());
    else kept.push(pair);
  }
  if (removed.size === 0) return { url, removed: [] };

  const query = kept.join('&');
  return { url: url.slice(0, start) + (query && `?${query}`) + url.slice(end), removed: [...removed] };
}
