import { Random } from './random';

export interface Language {
  /** Most common first: real words, then a long tail of invented ones. */
  words: string[];
  space: string;
  stop: string;
}

export const TOPICS = `linux recipes reading design privacy music travel python photography history science
  selfhosting gardening javascript security cycling books health finance baking networking maps rust hiking
  typography databases climate film woodworking maths coffee hardware languages parenting astronomy`.split(/\s+/);

const ENGLISH = `the of and to a in for with how on your is why from what guide about new best using open home
  notes data building small server making learning simple first world time better web introduction review free
  software work life city bread garden code history practical complete year design system network water light
  backup search library paper river winter kitchen repair map language train mountain ${TOPICS.join(' ')}`;

const range = (first: number, count: number) =>
  Array.from({ length: count }, (_, at) => String.fromCodePoint(first + at));
const syllables = (onsets: string, vowels: string) =>
  onsets.split(' ').flatMap((onset) => vowels.split(' ').map((vowel) => onset + vowel));

interface Recipe {
  share: number;
  real: string;
  parts: string[];
  size: number;
  unspaced?: boolean;
}

const RECIPES: Recipe[] = [
  {
    share: 0.78,
    real: ENGLISH,
    parts: syllables(
      'b c d f g h j k l m n p qu r s t v w y z br ch cl dr fl gr pl pr sh st th tr',
      'a e i o u an er in on al es ou ic',
    ),
    size: 60_000,
  },
  {
    share: 0.06,
    real: 'der die und für über mit Anleitung Küche Straße Bücher Größe Rezept Wanderung Übersicht',
    parts: syllables('b d f g h k l m n r s w z sch st pf', 'a e i ä ö ü ei au en ung'),
    size: 10_000,
  },
  {
    share: 0.04,
    real: 'le de la et à pour été café crème français élève recette forêt hôtel',
    parts: syllables('b c d f l m n p r s t v ch', 'a é è i ou on eau ê oi'),
    size: 8000,
  },
  {
    share: 0.04,
    real: 'и в на как для история рецепт Москва книга настройка сервер обзор',
    parts: syllables('б в г д ж з к л м н п р с т ч ш ст пр', 'а е и о у ы я ов ен'),
    size: 8000,
  },
  {
    share: 0.035,
    real: '的 如何 中文 学习 数据 历史 设计 教程 北京 面包 数据库',
    parts: range(0x4e00, 3000),
    size: 8000,
    unspaced: true,
  },
  {
    share: 0.025,
    real: 'の を と 東京 日本語 料理 入門 旅行 レシピ サーバー 使い方',
    parts: [...range(0x3042, 80), ...range(0x30a2, 80), ...range(0x5b50, 200)],
    size: 6000,
    unspaced: true,
  },
  {
    share: 0.012,
    real: 'في من على كيف تاريخ كتاب دليل القاهرة',
    parts: syllables('ب ت ج ح د ر س ع ف ق ك ل م ن', 'ا و ي ل ر'),
    size: 3000,
  },
  {
    share: 0.008,
    real: 'και το της για οδηγός Αθήνα ιστορία συνταγή',
    parts: syllables('β γ δ κ λ μ ν π ρ σ τ', 'α ά ε έ ι ο ό η'),
    size: 3000,
  },
];

function invent({ real, parts, size, unspaced }: Recipe): Language {
  const random = new Random(size);
  const words = new Set(real.split(/\s+/));
  while (words.size < size)
    words.add(random.pick(parts) + random.pick(parts) + (random.chance(0.4) ? random.pick(parts) : ''));
  return { words: [...words], space: unspaced ? '' : ' ', stop: unspaced ? '。' : '. ' };
}

const invented = new Map<Recipe, Language>();

/** `position` runs from 0, which is English, to 1. Each language takes its share of that range. */
export function languageAt(position: number): Language {
  let rest = position;
  const recipe = RECIPES.find(({ share }) => (rest -= share) < 0) ?? (RECIPES[0] as Recipe);
  if (!invented.has(recipe)) invented.set(recipe, invent(recipe));
  return invented.get(recipe) as Language;
}

export const capitalise = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

export function phrase(random: Random, { words, space }: Language, length: number): string {
  return capitalise(Array.from({ length }, () => random.pickSkewed(words)).join(space));
}

/** Whole sentences, as many as fit in `bytes`. */
export function prose(random: Random, language: Language, bytes: number): string {
  let [text, used] = ['', 0];
  for (;;) {
    const sentence = phrase(random, language, random.between(4, 16)) + language.stop;
    used += Buffer.byteLength(sentence);
    if (used > bytes) return text.trimEnd();
    text += sentence;
  }
}
