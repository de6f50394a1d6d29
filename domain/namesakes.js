const HINTS = [
    ({phone}) => phone?.slice(-4),
    ({email}) => email?.split('@')[0],
    ({email}) => email,
    (_, place) => String(place + 1),
];

/**
 * Gives each member a `label`: the name, and for those who share one the first hint that tells them all apart.
 * Someone who never joined is in no picker, and so makes nobody a namesake.
 */
export const withLabels = (members) =>
    members.map((member) => {
        const {displayName} = member;
        const namesakes = members.filter((other) => other.joinedAt && other.displayName === displayName);
        if (!member.joinedAt || namesakes.length === 1) return {...member, label: displayName};
        const hints = HINTS.map((hint) => namesakes.map(hint)).find(
            (values) => new Set(values.filter(Boolean)).size === namesakes.length,
        );
        return {...member, label: `${displayName} (${hints[namesakes.indexOf(member)]})`};
    });
