import {readFile} from 'node:fs/promises';
import {parentPort, workerData} from 'node:worker_threads';
import decode from 'heic-decode';

// libheif prints why a file is damaged, which would break the log's lines of JSON.
console.log = () => {};

const [image] = await decode.all({buffer: await readFile(workerData.file)});

if (image.width * image.height > workerData.mostPixels) {
    parentPort.postMessage({data: null});
} else {
    const pixels = await image.decode();
    parentPort.postMessage(pixels, [pixels.data.buffer]);
}
