// Playwright compiles TypeScript to CommonJS without rewriting `import.meta`, which the server
// uses. Loading the server through tsx first leaves its modules in the require cache.
const unregister = require('tsx/cjs/api').register();
require('../../dev/testing/testServer');
unregister();
