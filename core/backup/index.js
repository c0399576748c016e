// What the Backup screen needs, in one module that it loads only when asked to save or restore.
export { openBackup } from './openBackup.js';
export { planRestore } from './planRestore.js';
export { restoreBackup } from './restoreBackup.js';
export { writeBackup } from './writeBackup.js';
