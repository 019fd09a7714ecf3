export const color = {
    ground: '#000000',
    surface: '#0C0B07',
    raised: '#1E1909',
    scrim: 'rgba(0, 0, 0, 0.78)',
    hairline: 'rgba(201, 162, 39, 0.26)',
    outline: '#75662F',
    glow: 'rgba(201, 162, 39, 0.2)',
    selection: 'rgba(201, 162, 39, 0.4)',
    accent: '#C9A227',
    highlight: '#E5C048',
    text: '#FFFFFF',
    muted: '#B5AE9A',
    gain: '#5FD38A',
    cost: '#FF6B6B',
    teal: '#4ECDC4',
};

const BANDS = [
    color.accent,
    color.teal,
    '#F08A5D',
    '#8FA8FF',
    '#9BD35F',
    '#E58FD0',
    '#F2E2A4',
    '#4FA9E8',
    '#B79BF2',
    '#B9C4C2',
];

export const bandColor = (index) => BANDS[index % BANDS.length];

export const font = {
    regular: 'SpaceGrotesk_400Regular',
    medium: 'SpaceGrotesk_500Medium',
    bold: 'SpaceGrotesk_700Bold',
};

export const space = { xs: 4, sm: 8, md: 16, lg: 24 };
export const radius = { control: 12, card: 20, sheet: 24, pill: 999 };
export const size = { touch: 44, header: 56, tabBar: 64, content: 640 };
