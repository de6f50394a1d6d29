const ESCAPES = {'&': '&amp;', '<': '&lt;', '>': '&gt;'};

const element = (tag, text) => `<${tag}>${text.replace(/[&<>]/g, (character) => ESCAPES[character])}</${tag}>`;

const STYLE = `
body { margin: 0; font: 10.5pt/1.6 -apple-system, 'Noto Sans KR', sans-serif; color: #000; overflow-wrap: anywhere; }
h1 { margin: 0 0 20pt; font-size: 22pt; text-align: center; }
h2 { margin: 14pt 0 2pt; font-size: 11.5pt; break-after: avoid; }
p { margin: 0; white-space: pre-wrap; }
footer { margin-top: 20pt; break-inside: avoid; }
table { width: 100%; margin-top: 14pt; padding-top: 10pt; border-top: 0.5pt solid; font: inherit; }
th { width: 100pt; text-align: left; vertical-align: top; }`;

/** A contract's description as a page to print. `pageMargin`, in points, is for printers that set none themselves. */
export const contractHtml = ({language, title, opening, clauses, closing, parties}, pageMargin) =>
    [
        `<!DOCTYPE html><html lang="${language}"><head><meta charset="utf-8">`,
        '<meta name="viewport" content="width=device-width, initial-scale=1">',
        element('title', title),
        `<style>${pageMargin ? `@page { margin: ${pageMargin}pt; }` : ''}${STYLE}</style></head><body>`,
        element('h1', title),
        element('p', opening),
        ...clauses.map(({heading, body}) => element('h2', heading) + element('p', body)),
        `<footer>${element('p', closing)}<table>`,
        ...parties.map(({label, name}) => `<tr>${element('th', label)}${element('td', name)}</tr>`),
        '</table></footer></body></html>',
    ].join('\n');
