import path from 'node:path';

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
export const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
export const OVERVIEW_FILE = path.join(ROOT_DIRECTORY, 'docs/images/overview.png');

/** Selects screenshots by their name, such as `content/light-320/Home` or `overview`. */
export const NAME_FILTER = new RegExp(process.env.SCREENSHOT_FILTER ?? '');
