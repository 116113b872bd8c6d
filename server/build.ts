import { buildSync } from 'esbuild';
import manifest from './package.json';

buildSync({
  entryPoints: ['src/main.ts', 'src/admin.ts'],
  outdir: 'dist',
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  sourcemap: true,
  // The contract is TypeScript source, so it is bundled. Other dependencies load from node_modules.
  external: Object.keys(manifest.dependencies).filter(name => name !== '@carnation/contract'),
});
