import { createLog } from '@/core';
import { preferences } from '@/device/storage/preferences';

export const log = createLog(preferences, Date.now);
