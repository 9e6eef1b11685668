import { useWindowDimensions } from 'react-native';
import type { ArticleViewProps } from '@/device/webView/types';
import { usePreferences } from '@/features/common/preferences';
import { HIGHLIGHTER, useColors, useIsDark } from '@/ui';

export const TEXT_SIZES = [15, 17, 19, 21, 24, 28];

const TYPEFACES = {
  serif: "Charter, 'Iowan Old Style', 'Noto Serif', Georgia, serif",
  sans: "-apple-system, Roboto, 'Segoe UI', system-ui, sans-serif",
  mono: "ui-monospace, Menlo, 'Roboto Mono', monospace",
};
const { sans: SANS, mono: MONO } = TYPEFACES;

const LINE_HEIGHTS = { tight: 1.36, normal: 1.58, loose: 1.85 };

const SEPIA = {
  light: { paper: '#F6EEDC', ink: '#3A2E1F', quiet: '#66563F', link: '#7A4313', tint: '#EDE2C8', line: '#D9CBAA' },
  dark: { paper: '#262018', ink: '#E9DDC6', quiet: '#BBAC90', link: '#E8BA7E', tint: '#1C1711', line: '#463C2D' },
};

/** The article's look, as the user set it. */
export function useArticleLook(): Pick<ArticleViewProps, 'variables' | 'background'> {
  const colors = useColors();
  const dark = useIsDark();
  const { fontScale } = useWindowDimensions();
  const { readerTextSize, readerTypeface, readerSpacing, readerSepia } = usePreferences();
  const { surface, text, secondaryText, primary, background, hairline } = colors;
  const { paper, ink, quiet, link, tint, line } = readerSepia
    ? SEPIA[dark ? 'dark' : 'light']
    : { paper: surface, ink: text, quiet: secondaryText, link: primary, tint: background, line: hairline };
  return {
    background: paper,
    variables: {
      '--size': `${readerTextSize * fontScale}px`,
      '--face': TYPEFACES[readerTypeface],
      '--leading': `${LINE_HEIGHTS[readerSpacing]}`,
      '--paper': paper,
      '--ink': ink,
      '--quiet': quiet,
      '--link': link,
      '--tint': tint,
      '--line': line,
      '--mark': colors.accentTonal,
      '--accent': colors.accent,
      '--on-accent': colors.onAccent,
    },
  };
}

/** Logical properties throughout, so that right-to-left text mirrors. No nesting, which older web views lack. */
const RULES: Record<string, string> = {
  '': `display: flow-root; background: var(--paper); color: var(--ink); font: var(--size) / var(--leading) var(--face);
    overflow-wrap: break-word; -webkit-text-size-adjust: 100%; contain: paint`,
  '> article': 'max-width: 35em; margin: 0 auto; padding: 24px 20px 64px',
  '> article > header': 'margin-bottom: 1.3em; padding-bottom: 1em; border-bottom: 1px solid var(--line)',
  '> article > header h1': 'margin: 0.25em 0 0.4em; font-size: 1.55em; line-height: 1.18; letter-spacing: -0.01em',
  '> article > header p': `margin: 0; color: var(--quiet); font: 0.74em / 1.45 ${SANS}`,
  '> article > header p:first-child': 'color: var(--link); font-weight: 600',
  'p, ul, ol, dl, blockquote, pre, table, figure': 'margin: 0 0 1em',
  'h1, h2, h3, h4, h5, h6': 'margin: 1.5em 0 0.45em; font-size: 1em; line-height: 1.25',
  'h1, h2': 'font-size: 1.25em',
  h3: 'font-size: 1.1em',
  'a[href]': 'color: var(--link); text-decoration-thickness: 1px; text-underline-offset: 0.16em',
  'ul, ol': 'padding-inline-start: 1.4em',
  li: 'margin-bottom: 0.35em',
  dd: 'margin-inline-start: 1.4em',
  blockquote: 'padding-inline-start: 0.9em; border-inline-start: 3px solid var(--link); color: var(--quiet)',
  hr: 'width: 4em; margin: 2em auto; border: 0; border-top: 1px solid var(--line)',
  mark: 'background: var(--mark); color: inherit',
  // See-through, so that it suits every paper.
  'mark.highlight': `background: ${HIGHLIGHTER}60; color: var(--ink); cursor: pointer`,
  'mark.highlight mark.highlight': 'background: none',
  'mark.noted': 'border-bottom: 2px dotted var(--ink)',
  'mark.found': 'box-shadow: 0 2px 0 var(--accent)',
  'mark.found.current': 'background: var(--accent); color: var(--on-accent)',
  'math[display=block]': 'margin: 1em 0; padding: 0.2em 0; overflow-x: auto; overflow-y: hidden',
  'sub, sup': 'line-height: 0',
  // Diagrams are often black on nothing, which the dark theme would swallow.
  img: 'max-width: 100%; height: auto; border-radius: 4px; background: white; vertical-align: middle',
  'figure img': 'display: block; margin: 0 auto',
  '.absent-picture': `display: block; padding: 0.7em; border: 1px dashed var(--line); border-radius: 6px;
    color: var(--quiet); font: 0.74em / 1.45 ${SANS}`,
  'figcaption, caption': `margin: 0.6em 0; color: var(--quiet); font: 0.74em / 1.45 ${SANS}; text-align: start`,
  'code, kbd, samp, tt': `padding: 0.1em 0.3em; border-radius: 4px; background: var(--tint); font: 0.82em ${MONO}`,
  pre: `overflow-x: auto; padding: 0.9em 1em; border: 1px solid var(--line); border-radius: 6px;
    background: var(--tint); font: 0.72em / 1.55 ${MONO}; direction: ltr; tab-size: 2`,
  'pre code': 'padding: 0; background: none; font: inherit',
  table: `display: block; overflow-x: auto; border-collapse: collapse; font: 0.8em / 1.45 ${SANS}`,
  'table table': 'font-size: 1em',
  'th, td': 'padding: 0.5em 0.7em; border-bottom: 1px solid var(--line); text-align: start; vertical-align: top',
  th: 'background: var(--tint)',
};

export const ARTICLE_CSS = Object.entries(RULES)
  .map(([selectors, rule]) => `${selectors.replace(/^|,/g, '$& .tassel-article ')} { ${rule} }`)
  .join('\n');
