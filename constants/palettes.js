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
    text: '#E0E0E0',
    muted: '#B5B5B5',
    success: '#5FC9A3',
    successSoft: '#243F36',
    warning: '#F0B775',
    warningSoft: '#473823',
    error: '#FF9A91',
    errorSoft: '#4B2B2A',
};

export const PALETTES = {
    light,
    dark,
    lightBlue: {...light, accent: '#0072B2', accentSoft: '#EAF4FB'},
    darkBlue: {...dark, accent: '#56B4E9', accentSoft: '#223B4A'},
};

/** Colours that text can take. Each but `text` and `muted` has a soft ground of its own. */
export const TONES = ['text', 'muted', 'accent', 'success', 'warning', 'error'];
