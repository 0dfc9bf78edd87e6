import path from 'node:path';

const ROOT_DIRECTORY = path.join(__dirname, '../../..');

export const DEV_ENTRY_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
export const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
export const SCREENSHOT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
