import { exitWithError } from './core/exitWithError';
import { runAdminCommand } from './modules/admin/commands';
import { createProductionDependencies } from './productionDependencies';
import { createServerContext } from './server';

async function main(): Promise<void> {
  // Running instances notice the change at their next session check, so Redis is not needed.
  const dependencies = await createProductionDependencies({ ...process.env, REDIS_URL: undefined });
  console.log(await runAdminCommand(createServerContext(dependencies), process.argv.slice(2)));
  await dependencies.pool.end();
}

main().catch(exitWithError);
