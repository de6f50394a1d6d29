import {rm} from 'node:fs/promises';
import {promisify} from 'node:util';
import multer from 'multer';
import {Refusal} from '../../domain/errors/index.js';
import {LIMITS} from '../../domain/limits.js';

const FORM_OVERHEAD_BYTES = 64 * 1024;

const tooLarge = () => new Refusal('file_too_large', {max: LIMITS.attachmentBytes / 1024 / 1024});

const refusalFor = (error) => {
    if (error.syscall) return error;
    return error.code === 'LIMIT_FILE_SIZE' ? tooLarge() : new Refusal('file_missing');
};

/**
 * Streams the multipart field `file` to a scratch file, calls `use(file, fields)` with multer's
 * record of it (undefined when none came), and removes whatever `use` did not keep.
 */
export const withUpload = async ({req, res, services}, use) => {
    if (req.headers['content-length'] > LIMITS.attachmentBytes + FORM_OVERHEAD_BYTES) throw tooLarge();
    const receive = multer({
        dest: services.files.scratchDir,
        defParamCharset: 'utf8',
        limits: {fileSize: LIMITS.attachmentBytes, files: 1, fields: 5, fieldSize: 4096},
    }).single('file');
    try {
        await promisify(receive)(req, res).catch((error) => Promise.reject(refusalFor(error)));
        return await use(req.file, req.body ?? {});
    } finally {
        if (req.file) await rm(req.file.path, {force: true});
    }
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
            if (error.code !== 'ECONNABORTED') throw error;
            res.destroy();
        });
};
