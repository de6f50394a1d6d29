const pairs = (list) => list.map(([fill, ink]) => ({fill, ink}));

const light = {
    scheme: 'light',
    accent: '#912238',
    onAccent: '#FFFFFF',
    accentSoft: '#F5E6E8',
    page: '#FAFAFA',
    card: '#FFFFFF',
    band: '#FAF8F5',
    well: '#F1F0EE',
    border: '#E5E5E5',
    outline: '#8C8C8C',
    quiet: '#D4D2CF',
    text: '#2D2D2D',
    muted: '#666666',
    success: '#1F7357',
    successSoft: '#E3F3EC',
    warning: '#8A5A00',
    warningSoft: '#FCF0DA',
    error: '#C62828',
    errorSoft: '#FDECEC',
    scrim: 'rgba(0, 0, 0, 0.5)',
    stage: '#000000',
    onStage: '#FFFFFF',
    // Behind a picture's transparent parts.
    paper: '#FFFFFF',
    // One for each instructor. None is red, which means overdue or failed.
    people: pairs([
        ['#DCEBFA', '#17508A'],
        ['#FDE6CC', '#7F4300'],
        ['#DAF0DF', '#1B5E33'],
        ['#EBE1F8', '#5A3597'],
        ['#FAF2BF', '#655500'],
        ['#D2F0F1', '#0B5A60'],
        ['#F9DFF0', '#862465'],
        ['#E3E6EA', '#3F4A57'],
    ]),
};

const dark = {
    ...light,
    scheme: 'dark',
    accent: '#F2A0B0',
    onAccent: '#1A1A1A',
    accentSoft: '#4A3037',
    page: '#2A2A2A',
    card: '#353639',
    band: '#353639',
    well: '#3D3E41',
    border: '#4A4B4F',
    outline: '#8F8F8F',
    quiet: '#5E5F64',
    text: '#E0E0E0',
    muted: '#B5B5B5',
    success: '#5FC9A3',
    successSoft: '#243F36',
    warning: '#F0B775',
    warningSoft: '#473823',
    error: '#FF9A91',
    errorSoft: '#4B2B2A',
    people: pairs([
        ['#25415F', '#B4D6FA'],
        ['#573A1B', '#FBCF9C'],
        ['#25482F', '#B0E5BE'],
        ['#433464', '#D8C6F7'],
        ['#4A4316', '#EFE28E'],
        ['#1A474B', '#A3E4E8'],
        ['#582C4A', '#F6BFE3'],
        ['#3F4651', '#D3DAE3'],
    ]),
};

export const PALETTES = {
    light,
    dark,
    lightBlue: {...light, accent: '#0072B2', accentSoft: '#EAF4FB'},
    darkBlue: {...dark, accent: '#56B4E9', accentSoft: '#223B4A'},
};

/** Colours that text can take. Each but `text` and `muted` has a soft ground of its own. */
export const TONES = ['text', 'muted', 'accent', 'success', 'warning', 'error'];
