export default {
    polish_consent_needed: [403, 'Agree to text polishing first.', '문장 다듬기에 먼저 동의해 주세요.'],
};
