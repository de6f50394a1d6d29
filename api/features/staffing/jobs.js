import {createFallback} from './fallback.js';

export default [{name: 'alert fallback', everyMs: 15_000, create: createFallback}];
