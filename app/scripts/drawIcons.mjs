// Draws the icons in assets/ and public/ from constants/logo.json. Run: node app/scripts/drawIcons.mjs
import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { launchBrowser } from '../../e2e/support/browser.js';

const logo = JSON.parse(await readFile(new URL('../constants/logo.json', import.meta.url), 'utf8'));
const GOLD = '#F3D896';
const GREEN = 'linear-gradient(#10594A, #062E27)';

// Android may crop an adaptive icon to a circle of 61% of its width.
const ICONS = [
  { name: 'icon', size: 1024, share: 0.72, background: GREEN },
  { name: 'adaptive-icon', size: 1024, share: 0.56, background: 'none' },
  { name: 'splash-icon', size: 512, share: 1, background: 'none' },
  { name: 'favicon', size: 96, share: 0.9, background: `${GREEN}; border-radius: 22%` },
  { name: 'icon-192', folder: 'public', size: 192, share: 0.64, background: GREEN },
  { name: 'icon-512', folder: 'public', size: 512, share: 0.64, background: GREEN },
];

const draw = ({ size, share, background }) => `
  <body style="margin: 0">
    <div style="display: grid; place-items: center; height: ${size}px; background: ${background}">
      <svg width="${size * share}" viewBox="${logo.viewBox}" fill="none" stroke="${GOLD}"
           stroke-width="3.5" stroke-linecap="round" stroke-linejoin="round">
        <path d="${logo.arch}"/><path d="${logo.stand}"/>
        <path d="${logo.waves}" stroke-width="3" opacity="0.7"/>
        <path d="${logo.capsule}" fill="${GOLD}" stroke="none"/>
      </svg>
    </div>
  </body>`;

const browser = await launchBrowser();
for (const icon of ICONS) {
  const page = await browser.newPage({ viewport: { width: icon.size, height: icon.size } });
  await page.setContent(draw(icon));
  const path = fileURLToPath(new URL(`../${icon.folder ?? 'assets'}/${icon.name}.png`, import.meta.url));
  await page.screenshot({ path, omitBackground: icon.background !== GREEN });
}
await browser.close();
