import {RADIUS, SPACE} from '@/constants/tokens';

/** What every chat shares: the two sides, and the bubble of each. */
export const bubbleStyles = (colors) => ({
    left: {alignItems: 'flex-start', marginRight: SPACE.gutter * 2},
    right: {alignItems: 'flex-end', marginLeft: SPACE.gutter * 2},
    bubble: {maxWidth: '100%', paddingHorizontal: SPACE.card, paddingVertical: SPACE.small, borderRadius: RADIUS.sheet},
    ours: {backgroundColor: colors.accent, borderTopRightRadius: SPACE.tiny},
    theirs: {backgroundColor: colors.well, borderTopLeftRadius: SPACE.tiny},
});
