// Draws every icon of the app from assets/mark.svg.
import path from 'node:path';
import sharp from 'sharp';
import {PALETTES} from '../constants/palettes.js';
import {ROOT} from './lib/run.js';

// A launcher may cut an icon to a circle, so the mark keeps to the middle.
const ON_ACCENT = {share: 0.465, background: PALETTES.light.accent};
// Android draws a notification's icon from its transparency alone.
const BARE = {share: 0.84, background: '#FFFFFF00'};

const ICONS = {
    'assets/icon.png': {side: 1024, ...ON_ACCENT},
    'assets/mark.png': {side: 384, ...BARE},
    'public/icon-192.png': {side: 192, ...ON_ACCENT},
    'public/icon-512.png': {side: 512, ...ON_ACCENT},
};

for (const [file, {side, share, background}] of Object.entries(ICONS)) {
    const input = await sharp(path.join(ROOT, 'assets/mark.svg'))
        .resize(Math.round(side * share))
        .toBuffer();
    await sharp({create: {width: side, height: side, channels: 4, background}})
        .composite([{input}])
        .png({compressionLevel: 9})
        .toFile(path.join(ROOT, file));
}
