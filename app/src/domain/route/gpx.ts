import type { RouteDetail } from '../../api/types';

const MAX_FILE_NAME_LENGTH = 60;
const XML_ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

function buildTextElement(tag: string, text: string): string {
    const escaped = text
        // XML 1.0 cannot hold control characters, even escaped.
        .replace(/[^\t\n\r\u0020-\uFFFD]/g, '')
        .replace(/[&<>]/g, (character) => XML_ENTITIES[character]);
    return `<${tag}>${escaped}</${tag}>`;
}

/** Returns GPX 1.1 with one track segment per part, so that no gap is bridged. */
export function buildGpx(route: RouteDetail): string {
    const name = buildTextElement('name', route.name);
    const credit = buildTextElement('desc', route.credit ?? route.providerName);
    return [
        '<?xml version="1.0" encoding="UTF-8"?>',
        '<gpx version="1.1" creator="Tuvalle" xmlns="http://www.topografix.com/GPX/1/1">',
        `<metadata>${name}${credit}</metadata>`,
        ...route.places.map(
            ({ lat, lon, name, category }) =>
                `<wpt lat="${lat}" lon="${lon}">${buildTextElement('name', name)}${buildTextElement('type', category)}</wpt>`,
        ),
        `<trk>${name}`,
        ...route.geometry.coordinates.flatMap((part) => [
            '<trkseg>',
            ...part.map(([lon, lat]) => `<trkpt lat="${lat}" lon="${lon}"/>`),
            '</trkseg>',
        ]),
        '</trk>',
        '</gpx>',
        '',
    ].join('\n');
}

export function buildGpxFileName({ name }: Pick<RouteDetail, 'name'>): string {
    const words = name.match(/[0-9A-Za-zÀ-ÖØ-öø-ž]+/g) ?? ['route'];
    return `${words.join('-').slice(0, MAX_FILE_NAME_LENGTH)}.gpx`;
}
