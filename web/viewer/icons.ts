/** Outlines in a square of 24. The app's icon font alone would exceed the page's size budget. */
const ICON_PATHS = {
    signal: 'M11 12a1 1 0 1 0 2 0 1 1 0 1 0-2 0M8 8a5.7 5.7 0 0 0 0 8M16 8a5.7 5.7 0 0 1 0 8M5 5a10 10 0 0 0 0 14M19 5a10 10 0 0 1 0 14',
    flag: 'M6 21V4h13l-3 4.5 3 4.5H6',
    copy: 'M9 8h11v13H9zM5 16V4h10',
    crosshair:
        'M5 12a7 7 0 1 0 14 0 7 7 0 1 0-14 0M11 12a1 1 0 1 0 2 0 1 1 0 1 0-2 0M12 2v3M12 19v3M2 12h3M19 12h3',
    pin: 'M12 21s7-6.5 7-11a7 7 0 1 0-14 0c0 4.5 7 11 7 11zM10 10a2 2 0 1 0 4 0 2 2 0 1 0-4 0',
    map: 'M3 6l6-2 6 2 6-2v14l-6 2-6-2-6 2zM9 4v14M15 6v14',
    minus: 'M5 12h14',
    plus: 'M5 12h14M12 5v14',
};

export function drawIcon(name: keyof typeof ICON_PATHS): string {
    return `<svg class="icon ${name}-icon" viewBox="0 0 24 24" aria-hidden="true"><path d="${ICON_PATHS[name]}"/></svg>`;
}
