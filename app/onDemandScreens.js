/** What the day's tasks do not need. One import holds them all: Metro moves what two chunks share into the first load. */
export {default as ContractDetail} from './contracts/ContractDetail';
export {default as ContractEditor} from './contracts/ContractEditor';
export {default as Contracts} from './contracts/Contracts';
export {default as Conversation} from './parents/Conversation';
export {default as Parents} from './parents/Parents';
export {default as Payroll} from './payroll/Payroll';
export {default as Statements} from './payroll/Statements';
export {default as PostingEditor} from './postings/PostingEditor';
export {default as Postings} from './postings/Postings';
export {default as InstructorDetail} from './roster/InstructorDetail';
export {default as Invite} from './roster/Invite';
export {default as Closures} from './rules/Closures';
export {default as RuleDetail} from './rules/RuleDetail';
export {default as Work} from './work/Work';
