import sharp from 'sharp';

const PAPERS = ['#FBF7EC', '#EEF4FA', '#EFF6EE', '#FBEFEF'];
const DESKS = ['#B08A62', '#7C8794', '#8F7355', '#5F7470'];

/** A drawn stand-in for a photo of a marked worksheet, as a JPEG. Each `variant` looks different. */
export const drawWorksheet = (variant = 0, {width = 900, height = 1200} = {}) => {
    const rows = Array.from({length: 8}, (_, row) => {
        const y = 330 + row * 95;
        const isRight = (row + variant) % 4 !== 1;
        const mark = isRight ? `<circle cx="215" cy="${y}" r="28"/>` : `<path d="M190 ${y + 26}l52 -52"/>`;
        return `<g fill="none" stroke="#C62828" stroke-width="7" stroke-linecap="round">${mark}</g><rect x="280" y="${y - 9}" width="${250 + ((row * 67 + variant * 41) % 170)}" height="18" rx="9" fill="#A9ADB5"/>`;
    });
    const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}" viewBox="0 0 900 1200" preserveAspectRatio="xMidYMid slice">
        <rect width="900" height="1200" fill="${DESKS[variant % DESKS.length]}"/>
        <g transform="rotate(${(variant % 5) - 2} 450 600)">
            <rect x="120" y="110" width="660" height="980" rx="8" fill="${PAPERS[variant % PAPERS.length]}"/>
            <rect x="190" y="185" width="340" height="36" rx="12" fill="#4A4F59"/>${rows.join('')}
        </g>
    </svg>`;
    return sharp(Buffer.from(svg)).jpeg().toBuffer();
};
