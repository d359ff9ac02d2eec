import { buildSpriteSvg, SPRITES } from '@tuvalle/app/src/theme/sprites';
import type { Map as MapLibreMap } from 'maplibre-gl';

const PIXEL_RATIO = 3;

export async function addSprites(map: MapLibreMap): Promise<void> {
    await Promise.all(
        Object.entries(SPRITES).map(async ([name, sprite]) => {
            const image = new Image();
            image.src = `data:image/svg+xml,${encodeURIComponent(buildSpriteSvg(sprite, PIXEL_RATIO))}`;
            await image.decode();
            // The map has no style once it is removed.
            if (map.getStyle()) {
                map.addImage(name, image, { pixelRatio: PIXEL_RATIO });
            }
        }),
    );
}
