import assert from 'node:assert/strict';
import {readFile} from 'node:fs/promises';
import {test} from 'node:test';
import {crc32, deflateSync} from 'node:zlib';
import sharp from 'sharp';
import {fileForm} from '../../../../testing/client.js';
import {drawWorksheet} from '../../../../testing/pictures.js';
import {sceneFor} from '../../../../testing/scene.js';

const LOCATION = {IFD3: {GPSLatitudeRef: 'N', GPSLatitude: '37/1 33/1 0/1'}};

const fixture = (name) => readFile(new URL(`./fixtures/${name}`, import.meta.url));

/** Blue, with a red top-left quarter. */
const drawFlag = (width, height) =>
    sharp(
        Buffer.from(
            `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"><rect width="100%" height="100%" fill="blue"/><rect width="50%" height="50%" fill="red"/></svg>`,
        ),
    );

/** A black one-bit PNG, which is quick to make at any size. */
const blackPng = (width, height) => {
    const int = (value) => Buffer.from(value.toString(16).padStart(8, '0'), 'hex');
    const chunk = (type, ...parts) => {
        const content = Buffer.concat([Buffer.from(type), ...parts]);
        return Buffer.concat([int(content.length - 4), content, int(crc32(content))]);
    };
    return Buffer.concat([
        Buffer.from('89504e470d0a1a0a', 'hex'),
        chunk('IHDR', int(width), int(height), Buffer.from([1, 0, 0, 0, 0])),
        chunk('IDAT', deflateSync(Buffer.alloc((Math.ceil(width / 8) + 1) * height))),
        chunk('IEND'),
    ]);
};

/** Uploads a photo, and describes what comes back as `name format width×height red-corner`. */
const roundTrip = async (person, name, bytes) => {
    const attachment = await person.upload(name, bytes);
    const {body, headers} = await person.send('GET', attachment.blobUrl);
    const {format, width, height, exif, xmp, orientation} = await sharp(body).metadata();
    assert.deepEqual([attachment.kind, attachment.sizeBytes], ['image', body.length]);
    assert.equal(headers.get('content-type'), `image/${format}`);
    assert.deepEqual([exif, xmp, orientation], [undefined, undefined, undefined]);

    const pixels = await sharp(body).resize(2, 2, {fit: 'fill'}).extractChannel('red').raw().toBuffer();
    const corner = ['top-left', 'top-right', 'bottom-left', 'bottom-right'].find((_, index) => pixels[index] > 128);
    return `${attachment.name} ${format} ${width}×${height} ${corner}`;
};

test('should store a photo upright, at most 2048 px and without its location', async (t) => {
    const {instructor} = await sceneFor(t);
    for (const [orientation, expected] of [
        [1, '2048×1024 top-left'],
        [2, '2048×1024 top-right'],
        [3, '2048×1024 bottom-right'],
        [6, '1024×2048 top-right'],
        [8, '1024×2048 bottom-left'],
    ]) {
        const photo = await drawFlag(2100, 1050).withExif(LOCATION).withMetadata({orientation}).jpeg().toBuffer();
        assert.ok((await sharp(photo).metadata()).exif);
        assert.equal(await roundTrip(instructor, 'board.jpg', photo), `board.jpg jpeg ${expected}`);
    }
});

test('should keep a small photo’s size, a PNG as PNG, and make other formats JPEG', async (t) => {
    const {instructor} = await sceneFor(t);
    for (const [format, stored] of [
        ['png', 'board.png png'],
        ['webp', 'board.jpg jpeg'],
        ['avif', 'board.jpg jpeg'],
        ['tiff', 'board.jpg jpeg'],
        ['gif', 'board.jpg jpeg'],
    ]) {
        const photo = await drawFlag(64, 32).withExif(LOCATION).toFormat(format).toBuffer();
        assert.equal(await roundTrip(instructor, `board.${format}`, photo), `${stored} 64×32 top-left`);
    }
});

test('should turn a HEIC into an upright JPEG', async (t) => {
    const {instructor} = await sceneFor(t);
    assert.equal(
        await roundTrip(instructor, 'IMG_1.HEIC', await fixture('wide.heic')),
        'IMG_1.jpg jpeg 2048×1024 top-left',
    );
    assert.equal(await roundTrip(instructor, '칠판', await fixture('turned.heic')), '칠판.jpg jpeg 128×256 top-right');
});

test('should decide the kind by the content, not by the name or the declared type', async (t) => {
    const {instructor} = await sceneFor(t);
    const kindOf = async (...file) => (await instructor.post('/attachments', fileForm(...file))).kind;
    assert.equal(await kindOf('scores.pdf', await drawWorksheet(), 'application/pdf'), 'image');
    assert.equal(await kindOf('photo.jpg', 'Only words', 'image/jpeg'), 'file');
    assert.equal(await kindOf('logo.svg', '<svg xmlns="http://www.w3.org/2000/svg"/>', 'image/svg+xml'), 'file');
});

test('should give a photo a thumbnail, and a file none', async (t) => {
    const {instructor} = await sceneFor(t);
    const photo = await instructor.upload('sheet.jpg', await drawWorksheet());
    const {width, height} = await sharp(await instructor.get(photo.thumbnailUrl)).metadata();
    assert.ok(Math.max(width, height) < 900);

    const file = await instructor.upload('notes.txt', 'Notes');
    assert.equal(file.thumbnailUrl, null);
    assert.equal(await instructor.refusal('GET', `${file.blobUrl}/thumbnail`), '404 not_found');
});

test('should take 120 megapixels, and refuse one row more', async (t) => {
    const {instructor} = await sceneFor(t);
    assert.match(await roundTrip(instructor, 'scan.png', blackPng(12_000, 10_000)), /2048×1707/);

    const heic = await fixture('wide.heic');
    const size = heic.indexOf('ispe') + 8;
    heic.writeUInt32BE(12_000, size);
    heic.writeUInt32BE(10_001, size + 4);
    for (const bytes of [blackPng(12_000, 10_001), heic]) {
        const {status, body} = await instructor.send('POST', '/attachments', fileForm('scan', bytes));
        assert.deepEqual([status, body.error.message], [413, 'A photo can be at most 120 megapixels.']);
    }
});

test('should refuse a photo that is cut short, and take the next one', async (t) => {
    const {instructor} = await sceneFor(t);
    const photo = await drawWorksheet();
    for (const whole of [photo, await sharp(photo).png().toBuffer(), await fixture('wide.heic')]) {
        for (const length of [100, Math.floor(whole.length / 2)]) {
            const form = fileForm('photo', whole.subarray(0, length));
            assert.equal(await instructor.refusal('POST', '/attachments', form), '400 image_unreadable');
        }
    }
    assert.equal((await instructor.upload('sheet.jpg', photo)).kind, 'image');
});

test('should keep a text that happens to start with GIF as a file', async (t) => {
    const {instructor} = await sceneFor(t);
    const {kind, blobUrl} = await instructor.upload('gifts.csv', 'GIFT,amount\npen,3');
    assert.deepEqual([kind, String(await instructor.get(blobUrl))], ['file', 'GIFT,amount\npen,3']);
});
