import { exitWithError } from './core/exitWithError';
import { runAdminCommand } from './modules/admin/commands';
import { createProductionDependencies } from './productionDependencies';
import { createServerContext } from './server';

async function main(): Promise<void> {
  const dependencies = createProductionDependencies(process.env);
  console.log(await runAdminCommand(createServerContext(dependencies), process.argv.slice(2)));
  await dependencies.pool.end();
}

main().catch(exitWithError);
