// A bullet, a box or a number in front of a line. "3.5 hours" and "-5 points" begin with none.
const LIST_MARK = /^(?:[•·▪◦○●□☐☑✓✔①-⑳]\s*|(?:[-*–]|\d{1,3}[.)])\s+(?:\[[ x]\]\s*)?)/u;

/** The items of a pasted list, one a line. */
export const itemsOf = (text) =>
    text
        .split(/[\r\n\u2028]/)
        .map((line) => line.trim().replace(LIST_MARK, ''))
        .filter(Boolean);
