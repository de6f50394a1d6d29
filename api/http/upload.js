import {rm} from 'node:fs/promises';
import {promisify} from 'node:util';
import multer from 'multer';
import {Refusal} from '../../domain/errors/index.js';
import {LIMITS} from '../../domain/limits.js';

const FORM_OVERHEAD_BYTES = 64 * 1024;

const tooLarge = () => new Refusal('file_too_large', {max: LIMITS.attachmentBytes / 1024 / 1024});

const refusalFor = (error) => (error.syscall ? error : new Refusal('file_missing'));

/** multer reads a refused form to its end before it answers. A file over the limit is refused as it passes it. */
const receive = (req, res, dest) =>
    new Promise((resolve, reject) => {
        const refuseAtLimit = (_field, file) =>
            file.once('limit', () => {
                reject(tooLarge());
                // Makes multer remove its scratch file now: once the reply is out, it hears of no disconnect.
                file.destroy(tooLarge());
            });
        multer({
            dest,
            defParamCharset: 'utf8',
            limits: {fileSize: LIMITS.attachmentBytes, files: 1, fields: 5, fieldSize: 4096},
            streamHandler: (source, parser) => source.pipe(parser.on('file', refuseAtLimit)),
        }).single('file')(req, res, (error) => (error ? reject(refusalFor(error)) : resolve()));
    });

/**
 * Streams the multipart field `file` to a scratch file, calls `use(file, fields)` with multer's
 * record of it (undefined when none came), and removes whatever `use` did not keep.
 */
export const withUpload = ({req, res, caller, services}, use) => {
    const {'content-length': length = 0, 'transfer-encoding': isChunked} = req.headers;
    const bytes = isChunked ? LIMITS.attachmentBytes : Number(length);
    if (bytes > LIMITS.attachmentBytes + FORM_OVERHEAD_BYTES) throw tooLarge();

    return services.withUploadRoom(caller.academyId, bytes, async (settle) => {
        // multer would wait for ever on a request that broke off before it listened.
        if (res.destroyed) throw new Refusal('abandoned');
        await receive(req, res, services.files.scratchDir);
        try {
            const reply = await use(req.file, req.body ?? {});
            settle(req.file?.size ?? 0);
            return reply;
        } finally {
            if (req.file) await rm(req.file.path, {force: true});
        }
    });
};

/** Sends a stored file under its own name. Its content never runs as a page. */
export const sendStored = async ({res, services}, key, {name, contentType, isInline}) => {
    res.attachment(name);
    const headers = {
        'Content-Type': contentType,
        'Content-Disposition': res
            .get('Content-Disposition')
            .replace(/^attachment/, isInline ? 'inline' : 'attachment'),
        'Content-Security-Policy': "default-src 'none'; sandbox",
        'Cache-Control': 'private, no-cache',
    };
    res.set(headers);
    await promisify(res.sendFile)
        .call(res, services.files.pathOf(key), {dotfiles: 'allow', cacheControl: false})
        .catch((error) => {
            if (error.code !== 'ECONNABORTED' && error.syscall !== 'write') throw error;
            res.destroy();
        });
};
