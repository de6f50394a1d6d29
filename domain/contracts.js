/** What a contract says. The preview, the phone's PDF and the backend's PDF all draw this. */

const MONTHS = 'January February March April May June July August September October November December'.split(' ');

const WORDING = {
    ko: {
        title: '근로계약서',
        opening: ({academyName, instructorName}) =>
            `${academyName}(이하 “사업주”)와 ${instructorName}(이하 “근로자”)는 다음과 같이 근로계약을 체결한다.`,
        headings: {
            period: '근로계약기간',
            pay: '임금',
            hours: '소정근로시간',
            duties: '업무의 내용',
            terms: '특약 사항',
        },
        date: (year, month, day) => `${year}년 ${month}월 ${day}일`,
        period: (start, end) => (end ? `${start}부터 ${end}까지` : `${start}부터 (기간의 정함이 없음)`),
        pay: {hourly: (amount) => `시급 ${amount}원`, monthly: (amount) => `월급 ${amount}원`},
        hours: (hours) => `주 ${hours}시간`,
        closing: '이 계약에서 정하지 않은 사항은 근로기준법령에 따른다.',
        parties: {academyName: '사업체명', directorName: '대표자', instructorName: '근로자'},
        prompts: [
            '근무 장소:',
            '근무일과 근무 시간:',
            '휴게 시간:',
            '주휴일:',
            '연차 유급휴가:',
            '임금 지급일과 지급 방법:',
        ],
    },
    en: {
        title: 'Employment contract',
        opening: ({academyName, instructorName}) =>
            `${academyName} (the employer) and ${instructorName} (the employee) agree to the following terms.`,
        headings: {period: 'Period', pay: 'Pay', hours: 'Working hours', duties: 'Duties', terms: 'Special terms'},
        date: (year, month, day) => `${day} ${MONTHS[month - 1]} ${year}`,
        period: (start, end) => (end ? `From ${start} to ${end}` : `From ${start}, with no end date`),
        pay: {hourly: (amount) => `${amount} won an hour`, monthly: (amount) => `${amount} won a month`},
        hours: (hours) => `${hours} ${hours === 1 ? 'hour' : 'hours'} a week`,
        closing: 'Korea’s Labor Standards Act governs whatever this contract leaves open.',
        parties: {academyName: 'Employer', directorName: 'Representative', instructorName: 'Employee'},
        prompts: [
            'Workplace:',
            'Working days and hours:',
            'Breaks:',
            'Weekly holiday:',
            'Annual leave:',
            'Payday and method:',
        ],
    },
};

export const CONTRACT_LANGUAGES = Object.keys(WORDING);

/** A4, in points. */
export const CONTRACT_PAGE = {width: 595, height: 842, margin: 60};

/** The special terms of a new contract: a line for each thing that Korean law wants in writing. */
export const startingTerms = (language) => WORDING[language].prompts.map((prompt) => `${prompt} `).join('\n');

/** The starting lines that are still there with nothing after them. */
export const unfilledTerms = ({terms}) => {
    const prompts = Object.values(WORDING).flatMap((wording) => wording.prompts);
    return terms
        .split('\n')
        .map((line) => line.trim())
        .filter((line) => prompts.includes(line))
        .map((line) => line.slice(0, -1));
};

export const contractPeriod = ({startDate, endDate}, language) => {
    const spell = (date) => date && WORDING[language].date(...date.split('-').map(Number));
    return WORDING[language].period(spell(startDate), spell(endDate));
};

/** `{language, title, opening, clauses: [{heading, body}], closing, parties: [{label, name}]}`, all plain text. */
export const describeContract = (contract) => {
    const {language, payType, payAmount, weeklyHours, duties, terms} = contract;
    const wording = WORDING[language];
    const bodies = {
        period: contractPeriod(contract, language),
        pay: wording.pay[payType](payAmount.toLocaleString('en-US')),
        hours: wording.hours(weeklyHours),
        duties,
        terms,
    };
    return {
        language,
        title: wording.title,
        opening: wording.opening(contract),
        clauses: Object.entries(bodies)
            .filter(([, body]) => body)
            .map(([name, body], index) => ({heading: `${index + 1}. ${wording.headings[name]}`, body})),
        closing: wording.closing,
        parties: Object.entries(wording.parties).map(([field, label]) => ({label, name: contract[field]})),
    };
};

export const contractTitle = ({language}) => WORDING[language].title;

// Short enough for any file system, at 4 bytes a character.
const MOST_NAME_CHARACTERS = 40;

export const contractFileName = (contract) => {
    const name = [...contract.instructorName].slice(0, MOST_NAME_CHARACTERS).join('');
    return `${contractTitle(contract)} ${name.replace(/[^\p{L}\p{M}\p{N} -]/gu, '_')} ${contract.startDate}.pdf`;
};
