/** Builds the share viewer into web/dist/viewer, where the server looks for it. */

import { rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { DARK_COLORS, LIGHT_COLORS, MAP_COLORS } from '@tuvalle/app/src/theme/colors';
import { drawLogo } from '@tuvalle/app/src/theme/logo';
import { buildSync } from 'esbuild';

const OUTPUT_DIRECTORY = path.join(__dirname, '../dist/viewer');

function declareCssVariables(colors: Record<string, string>): string {
    const declarations = Object.entries(colors).map(([name, color]) => `--${name}:${color}`);
    return `:root{${declarations.join(';')}}`;
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
buildSync({
    absWorkingDir: __dirname,
    entryPoints: ['main.ts', 'page.css', 'map.css'],
    outdir: OUTPUT_DIRECTORY,
    bundle: true,
    minify: true,
    // The map becomes a chunk of its own, which loads after the text is on screen.
    splitting: true,
    format: 'esm',
    target: 'es2022',
    loader: { '.ttf': 'file' },
    banner: {
        css:
            declareCssVariables({ ...LIGHT_COLORS, ...MAP_COLORS }) +
            `@media(prefers-color-scheme:dark){${declareCssVariables(DARK_COLORS)}}`,
    },
});
writeFileSync(
    path.join(OUTPUT_DIRECTORY, 'icon.svg'),
    `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100"><rect width="100" height="100" rx="24" fill="${LIGHT_COLORS.chrome}"/>${drawLogo()}</svg>`,
);
