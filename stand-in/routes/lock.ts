import { refuse, success, type Route } from './route';

/** The lock is advisory: it stops no write. */
export const lockRoutes: Route[] = [
  {
    name: 'POST lock',
    run: ({ store, user }) =>
      store.lockHolders.has(user)
        ? refuse(423, 'Resource is already locked')
        : (store.lockHolders.add(user), success()),
  },
  { name: 'DELETE lock', run: ({ store, user }) => (store.lockHolders.delete(user), success()) },
];
