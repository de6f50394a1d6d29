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

test('should take a photo with a flaw that devices overlook', async (t) => {
    const {instructor} = await sceneFor(t);
    const [jpeg, png] = await Promise.all(
        ['jpeg', 'png'].map((format) => drawFlag(640, 320).toFormat(format).toBuffer()),
    );
    const scan = jpeg.indexOf(Buffer.from('ffda', 'hex'));
    for (const [format, bytes] of [
        ['jpeg', jpeg.subarray(0, -2)],
        ['jpeg', jpeg.subarray(0, -200)],
        ['jpeg', Buffer.concat([jpeg.subarray(0, scan), Buffer.from('stray'), jpeg.subarray(scan)])],
        ['jpeg', Buffer.concat([jpeg, Buffer.alloc(5000, 'a motion photo’s video')])],
        ['png', png.subarray(0, -20)],
    ])
        assert.equal(await roundTrip(instructor, 'board', bytes), `board ${format} 640×320 top-left`);
});

test('should keep a picture that only a device can show as a file, unless it may hold a location', async (t) => {
    const {instructor} = await sceneFor(t);
    const cutShort = async (image) => (await image.png({progressive: true}).toBuffer()).subarray(0, -200);
    const bytes = await cutShort(drawFlag(640, 320));
    const {kind, blobUrl} = await instructor.upload('board.png', bytes);
    assert.deepEqual([kind, await instructor.get(blobUrl)], ['file', bytes]);

    const located = fileForm('board.png', await cutShort(drawFlag(640, 320).withExif(LOCATION)));
    assert.equal(await instructor.refusal('POST', '/attachments', located), '400 image_unreadable');
});

test('should refuse a photo of which nothing can be shown, and take the next one', async (t) => {
    const {instructor} = await sceneFor(t);
    const [photo, heic] = [await drawWorksheet(), await fixture('wide.heic')];
    for (const bytes of [photo.subarray(0, 100), heic.subarray(0, 100), heic.subarray(0, heic.length / 2)])
        assert.equal(
            await instructor.refusal('POST', '/attachments', fileForm('photo', bytes)),
            '400 image_unreadable',
        );
    assert.equal((await instructor.upload('sheet.jpg', photo)).kind, 'image');
});

test('should show black on a transparent ground as black on white, in the thumbnail too', async (t) => {
    const {instructor} = await sceneFor(t);
    const ink =
        '<svg xmlns="http://www.w3.org/2000/svg" width="400" height="400"><rect width="50%" height="100%"/></svg>';
    for (const format of ['png', 'webp', 'gif']) {
        const bytes = await sharp(Buffer.from(ink)).toFormat(format).toBuffer();
        const {blobUrl, thumbnailUrl} = await instructor.upload('ink', bytes);
        for (const url of [blobUrl, thumbnailUrl]) {
            const {isOpaque, channels} = await sharp(await instructor.get(url)).stats();
            assert.deepEqual([isOpaque, channels[0].min, channels[0].max], [true, 0, 255], `${format} ${url}`);
        }
    }
});

test('should keep a scroll capture wide enough to read, and show its top as the thumbnail', async (t) => {
    const {instructor} = await sceneFor(t);
    const capture = await drawFlag(1080, 14_000).png().toBuffer();
    assert.equal(await roundTrip(instructor, 'chat.png', capture), 'chat.png png 568×7373 top-left');

    const sideways = await drawFlag(5000, 500).withMetadata({orientation: 6}).jpeg().toBuffer();
    assert.equal(await roundTrip(instructor, 'chat.jpg', sideways), 'chat.jpg jpeg 500×5000 top-right');
    const {thumbnailUrl} = await instructor.upload('chat.jpg', sideways);
    const [red] = (await sharp(await instructor.get(thumbnailUrl)).stats()).channels;
    assert.equal(Math.round(red.mean / 25.5), 5);
});

test('should keep a text that happens to start with GIF as a file', async (t) => {
    const {instructor} = await sceneFor(t);
    const {kind, blobUrl} = await instructor.upload('gifts.csv', 'GIFT,amount\npen,3');
    assert.deepEqual([kind, String(await instructor.get(blobUrl))], ['file', 'GIFT,amount\npen,3']);
});
