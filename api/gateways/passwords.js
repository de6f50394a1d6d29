import {randomBytes, scrypt, timingSafeEqual} from 'node:crypto';
import {promisify} from 'node:util';

const derive = promisify(scrypt);
const KEY_BYTES = 32;

/** scrypt, by default at OWASP's 16 MiB setting. A hash names its own cost. */
export const createPasswords = ({N, r, p} = {N: 2 ** 14, r: 8, p: 5}) => {
    const hash = async (password) => {
        const salt = randomBytes(16);
        const key = await derive(password, salt, KEY_BYTES, {N, r, p});
        return ['scrypt', N, r, p, salt.toString('base64'), key.toString('base64')].join('$');
    };

    /** With no stored hash it takes as long, so the time does not tell which accounts exist. */
    const matches = async (password, stored) => {
        if (!stored) return hash(password).then(() => false);
        const [, cost, blockSize, parallel, salt, key] = stored.split('$');
        const given = await derive(password, Buffer.from(salt, 'base64'), KEY_BYTES, {
            N: +cost,
            r: +blockSize,
            p: +parallel,
        });
        return timingSafeEqual(given, Buffer.from(key, 'base64'));
    };

    return {hash, matches};
};
