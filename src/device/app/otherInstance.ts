/** Whether another copy of the app holds the database. A phone runs only one. */
export const isOpenElsewhere = async (): Promise<boolean> => false;
