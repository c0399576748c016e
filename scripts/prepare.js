// npm runs this before it packs the project or installs it from a git URL.
import { findStrayLink, repairGlobalInstall } from './lib/globalGitInstall.js';
import { setUp } from './lib/setUp.js';

const strayLink = await findStrayLink();
if (strayLink) await repairGlobalInstall(strayLink);
await setUp();
