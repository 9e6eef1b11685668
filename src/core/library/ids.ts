export { reserveIds } from '@/core/db/ids';
