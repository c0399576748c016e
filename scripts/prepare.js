// npm runs this before it packs the project or installs it from a git URL.
import { setUp } from './lib/setUp.js';

await setUp();
