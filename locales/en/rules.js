export default {rules: {detail: 'Recurring task'}};
