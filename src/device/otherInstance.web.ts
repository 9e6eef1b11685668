import { turn } from './browserSql/client';

export const isOpenElsewhere = async (): Promise<boolean> => (await turn) === 'anotherTab';
