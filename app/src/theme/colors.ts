import type { Category } from '../api/types';

export const LIGHT_COLORS = {
    page: '#E4ECEA',
    card: '#FFFFFF',
    /** Secondary buttons, tracks and tiles on a card. */
    fill: '#EFF0F1',
    border: '#D5DEDC',
    /** The outline of a control; 3:1 against a card. */
    outline: '#7D8E93',
    text: '#0D0E0E',
    secondaryText: '#52646A',
    heading: '#264653',
    /** The tab bar, map buttons and toasts. */
    chrome: '#264653',
    onChrome: '#FFFFFF',
    activeOnChrome: '#78DBC8',
    primary: '#264653',
    onPrimary: '#FFFFFF',
    positiveFill: '#2A9D87',
    positive: '#207665',
    positiveSurface: '#DFF4EE',
    warning: '#92400E',
    warningSurface: '#FDF0D9',
    danger: '#B52E58',
    dangerFill: '#C0325E',
    onDanger: '#FFFFFF',
    dangerSurface: '#FBE7ED',
    scrim: '#0D0E0E99',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

export const DARK_COLORS: Colors = {
    ...LIGHT_COLORS,
    page: '#0D0E0E',
    card: '#1F2937',
    fill: '#2F3B4B',
    border: '#364252',
    outline: '#7F9096',
    text: '#FFFFFF',
    secondaryText: '#A9B8BC',
    heading: '#FFFFFF',
    primary: '#78DBC8',
    onPrimary: '#0D0E0E',
    positive: '#78DBC8',
    positiveSurface: '#1B3F40',
    warning: '#FBC56D',
    warningSurface: '#43351D',
    danger: '#F27FA3',
    dangerSurface: '#46222F',
    scrim: '#000000B3',
};

/** The same in both themes. */
export const MAP_COLORS = {
    routeLine: '#00B0FF',
    routeCasing: '#1C68D1',
    doneLine: '#BBBDBF',
    doneCasing: '#8C8F91',
    position: '#1C68D1',
    label: '#264653',
    halo: '#FFFFFF',
    nightShade: '#052F45',
};

export const CATEGORY_COLORS: Record<Category, string> = {
    lean_to: '#D97706',
    kota: '#78350F',
    wilderness_hut: '#9F1239',
    sauna: '#A21CAF',
    campfire: '#DC2626',
    ski_track: '#2563EB',
    hiking_trail: '#15803D',
    beach: '#0E7490',
    disc_golf: '#6D28D9',
    outdoor_gym: '#65A30D',
    caravan_area: '#475569',
    national_park: '#065F46',
    parking: '#1E40AF',
};
