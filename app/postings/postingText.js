import i18n from '@/locales';

export const FACTS = ['subject', 'hours', 'pay'];

/** The posting as plain text, ready to paste into a job board. Empty fields are left out. */
export const postingText = (posting) => {
    const facts = FACTS.filter((name) => posting[name].trim()).map(
        (name) => `${i18n.t(`postings.${name}`)}: ${posting[name].trim()}`,
    );
    return [posting.title.trim(), facts.join('\n'), posting.body.trim()].filter(Boolean).join('\n\n').normalize('NFC');
};
