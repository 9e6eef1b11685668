import type { BookmarkQuery, Cursor, Month } from '@/core/bookmark/model';
import type { Reader } from '@/core/db/database';
import { readList } from '@/core/db/lists';
import { RANKS_PER_SECOND } from '../projection/visibleRow';
import { planQuery } from '../search/plan';

export async function readMonths(db: Reader, query: BookmarkQuery): Promise<Month[]> {
  const { sort = 'modified' } = query;
  if (sort === 'title' || sort === 'site') return [];
  const perSecond = sort === 'modified' ? RANKS_PER_SECOND : 1;
  const start = (year: number, index: number): Cursor => {
    const key = (new Date(year, index).getTime() / 1000) * perSecond;
    return sort === 'modified' ? [key] : [key, 0];
  };
  const { select, params } = await planQuery(db, query);
  const months: Month[] = [];
  for (const key of await readList<number>(db, 'key0', `(${select})`, params)) {
    const date = new Date((key / perSecond) * 1000);
    const [year, month] = [date.getFullYear(), date.getMonth() + 1];
    const last = months.at(-1);
    const [from, to] = [start(year, month - 1), start(year, month)];
    if (last?.year === year && last.month === month) last.count++;
    else
      months.push({
        year,
        month,
        count: 1,
        ...(sort === 'oldest' ? { after: from, through: to } : { after: to, through: from }),
      });
  }
  return months;
}
