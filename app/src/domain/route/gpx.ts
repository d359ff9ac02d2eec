import type { RouteDetail } from '../../api/types';
import { type Coordinates, getBranches, getMainParts } from './routeLine';

const MAX_FILE_NAME_LENGTH = 60;
const XML_ENTITIES: Record<string, string> = { '&': '&amp;', '<': '&lt;', '>': '&gt;' };

function buildTextElement(tag: string, text: string): string {
    const escaped = text
        // XML 1.0 cannot hold control characters, even escaped.
        .replace(/[^\t\n\r\u0020-\uFFFD]/g, '')
        .replace(/[&<>]/g, (character) => XML_ENTITIES[character]);
    return `<${tag}>${escaped}</${tag}>`;
}

/** Each part is its own segment, so that no gap is bridged. */
function buildTrack(name: string, parts: Coordinates): string[] {
    return [
        `<trk>${buildTextElement('name', name)}`,
        ...parts.flatMap((part) => [
            '<trkseg>',
            ...part.map(([lon, lat]) => `<trkpt lat="${lat}" lon="${lon}"/>`),
            '</trkseg>',
        ]),
        '</trk>',
    ];
}

/** Returns GPX 1.1 with the places, the main line and, as a second track, any branches. */
export function buildGpx(route: RouteDetail): string {
    const name = buildTextElement('name', route.name);
    const credit = buildTextElement('desc', route.credit ?? route.providerName);
    const branches = getBranches(route);
    return [
        '<?xml version="1.0" encoding="UTF-8"?>',
        '<gpx version="1.1" creator="Tuvalle" xmlns="http://www.topografix.com/GPX/1/1">',
        `<metadata>${name}${credit}</metadata>`,
        ...route.places.map(
            ({ lat, lon, name, category }) =>
                `<wpt lat="${lat}" lon="${lon}">${buildTextElement('name', name)}${buildTextElement('type', category)}</wpt>`,
        ),
        ...buildTrack(route.name, getMainParts(route)),
        // A watch navigates a track's segments in order, which would put the spurs after the finish.
        ...(branches.length > 0 ? buildTrack(`${route.name} (2)`, branches) : []),
        '</gpx>',
        '',
    ].join('\n');
}

export function buildGpxFileName({ name }: Pick<RouteDetail, 'name'>): string {
    const words = name.match(/[0-9A-Za-zÀ-ÖØ-öø-ž]+/g) ?? ['route'];
    return `${words.join('-').slice(0, MAX_FILE_NAME_LENGTH)}.gpx`;
}
