export default {rules: {detail: '반복 업무'}};
