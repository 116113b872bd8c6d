import { runCommand } from './processes';

export default async function buildServer(): Promise<void> {
  await runCommand('npm', ['run', 'build:server']);
}
