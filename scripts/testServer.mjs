// Runs the contract suite against one or two throw-away accounts, or against the stand-in when none is given.
import { installPackages, installSqlite } from './install.mjs';
import { attempt, ENVIRONMENT, stop } from './project.mjs';

const account = process.argv.slice(2);
if (![0, 3, 5].includes(account.length))
  stop('Usage: npm run test:server -- URL LOGIN APP_PASSWORD [SECOND_LOGIN APP_PASSWORD]');

installPackages();
installSqlite();
// The files share the accounts, so they take turns.
const flags = ['--project', 'core', '--reporter=verbose', '--no-file-parallelism'];
const passed = attempt(
  process.execPath,
  ['node_modules/vitest/vitest.mjs', 'run', ...flags, 'src/core/sync/contract/'],
  { env: { ...ENVIRONMENT, TASSEL_TEST_ACCOUNT: account.length > 0 ? JSON.stringify(account) : '' } },
);
process.exit(passed ? 0 : 1);
