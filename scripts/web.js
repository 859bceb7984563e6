// `npm run web`: builds the web app that the server serves.
import { buildWebApp } from './setup.js';

await buildWebApp();
