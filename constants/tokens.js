export const RADIUS = {small: 8, input: 10, card: 12, button: 16, sheet: 20, pill: 999};

export const SPACE = {tiny: 4, small: 8, gap: 12, card: 15, gutter: 20};

export const SIZE = {
    touch: 44,
    button: 56,
    timeColumn: 70,
    stripe: 4,
    thumbnail: 72,
    logo: 64,
    column: 640,
    twoColumns: 900,
    wide: 1200,
};

export const TYPE = {
    day: {fontSize: 44, lineHeight: 52, fontWeight: '700'},
    title: {fontSize: 22, lineHeight: 28, fontWeight: '700'},
    sheet: {fontSize: 20, lineHeight: 26, fontWeight: '700'},
    heading: {fontSize: 18, lineHeight: 24, fontWeight: '700'},
    strong: {fontSize: 16, lineHeight: 22, fontWeight: '600'},
    body: {fontSize: 16, lineHeight: 22, fontWeight: '400'},
    label: {fontSize: 14, lineHeight: 20, fontWeight: '700'},
    small: {fontSize: 14, lineHeight: 20, fontWeight: '400'},
    caption: {fontSize: 12, lineHeight: 16, fontWeight: '600'},
};

export const SHADOW = {soft: '0 2px 4px rgba(0, 0, 0, 0.1)', upward: '0 -2px 6px rgba(0, 0, 0, 0.1)'};

/** A tap this soon after another, and this near to it, is the second half of a double tap. */
export const DOUBLE_TAP = {ms: 600, reach: 24};
