/** Text is folded here, when it is stored and when it is sought, because the two databases differ in what they count as the same letter. */
import {sql} from 'kysely';

/** Without case, full-width forms or the invisible marks that come along with a paste. */
export const fold = (text) =>
    text
        .replace(/\p{Default_Ignorable_Code_Point}/gu, '')
        .normalize('NFKC')
        .toLowerCase();

/** The pattern, for `like … escape '!'`, of a text that holds `word`. */
export const containing = (word) => `%${word.replace(/[!%_]/g, '!$&')}%`;

/** A condition: the folded text in `column` holds every word of `search`. */
export const holdsWords = (column, search) => (eb) =>
    eb.and(
        fold(search)
            .split(/\s+/)
            .map((word) => sql`${eb.ref(column)} like ${containing(word)} escape '!'`),
    );
