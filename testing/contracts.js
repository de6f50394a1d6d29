import {inflateSync} from 'node:zlib';

export const draftContract = (director, instructor, fields) =>
    director.post('/contracts', {
        membershipId: instructor.membership.id,
        startDate: '2027-03-02',
        endDate: '2028-02-29',
        payType: 'hourly',
        payAmount: 15000,
        weeklyHours: 17.5,
        duties: '중등 영어 수업',
        terms: '근무 장소: 본원 3층',
        ...fields,
    });

export const sendContract = async (director, instructor, fields) =>
    director.post(`/contracts/${(await draftContract(director, instructor, fields)).id}/send`);

const fromUtf16 = (hex) => Buffer.from(hex.replaceAll(' ', ''), 'hex').swap16().toString('utf16le');

/** The lines of each page of a PDF that pdfkit wrote, read from the drawn glyphs through their fonts' Unicode maps. */
export const readPdfPages = (bytes) => {
    const source = bytes.toString('latin1');
    const objectAt = (number) => source.slice(source.indexOf(`\n${number} 0 obj\n`));
    const follow = (object, key) => objectAt(new RegExp(`/${key} (\\d+) 0 R`).exec(object)[1]);
    const streamOf = (object) => {
        const start = object.indexOf('stream\n') + 'stream\n'.length;
        const length = Number(/\/Length (\d+)/.exec(object)[1]);
        return inflateSync(Buffer.from(object.slice(start, start + length), 'latin1')).toString('latin1');
    };
    const charactersOf = (font) =>
        [...streamOf(follow(font, 'ToUnicode')).matchAll(/\[(.*)\]/g)]
            .flatMap(([, range]) => range.match(/(?<=<)[\w ]*/g))
            .map(fromUtf16);

    return [.../\/Kids \[(.*)\]/.exec(source)[1].matchAll(/(\d+) 0 R/g)].map(([, number]) => {
        const page = objectAt(number);
        return [...streamOf(follow(page, 'Contents')).matchAll(/\/(F\d+) \S+ Tf\n([^]*?)ET/g)].map(
            ([, font, shown]) => {
                const characters = charactersOf(follow(follow(page, 'Resources'), font));
                const glyphs = shown.match(/(?<=<)\w+/g)?.flatMap((run) => run.match(/..../g)) ?? [];
                return glyphs.map((glyph) => characters[parseInt(glyph, 16)]).join('');
            },
        );
    });
};
