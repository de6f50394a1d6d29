import {PALETTES, TONES} from '../palettes';

// WCAG 2's relative luminance and contrast ratio.
const luminance = (hex) => {
    const [red, green, blue] = [1, 3, 5]
        .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
        .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
};
const contrast = (one, other) =>
    (Math.max(luminance(one), luminance(other)) + 0.05) / (Math.min(luminance(one), luminance(other)) + 0.05);

const SOFT_TONES = ['accent', 'success', 'warning', 'error'];
const TEXT_PAIRS = [
    ...TONES.flatMap((tone) => ['page', 'card', 'band', 'well'].map((ground) => [tone, ground])),
    ...SOFT_TONES.flatMap((tone) => [tone, 'text', 'muted', 'accent'].map((ink) => [ink, `${tone}Soft`])),
    ['onAccent', 'accent'],
    ['onStage', 'stage'],
];

const below = (least, colors, pairs) => pairs.filter(([ink, ground]) => contrast(colors[ink], colors[ground]) < least);

describe.each(Object.entries(PALETTES))('the %s palette', (_name, colors) => {
    it('should give all text a contrast of 4.5', () => expect(below(4.5, colors, TEXT_PAIRS)).toEqual([]));

    it('should give each instructor’s colour a contrast of 4.5 with its ink and with text', () =>
        expect(
            colors.people.filter(({fill, ink}) => Math.min(contrast(fill, ink), contrast(fill, colors.text)) < 4.5),
        ).toEqual([]));

    it('should give an input’s outline a contrast of 3', () =>
        expect(
            below(3, colors, [
                ['outline', 'card'],
                ['outline', 'page'],
            ]),
        ).toEqual([]));
});
