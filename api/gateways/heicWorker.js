import {readFile} from 'node:fs/promises';
import {parentPort, workerData} from 'node:worker_threads';
import decode from 'heic-decode';

const [image] = await decode.all({buffer: await readFile(workerData.file)});

if (image.width * image.height > workerData.mostPixels) {
    parentPort.postMessage({data: null});
} else {
    const pixels = await image.decode();
    parentPort.postMessage(pixels, [pixels.data.buffer]);
}
