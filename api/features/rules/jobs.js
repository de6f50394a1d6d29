import {createGenerator} from './generator.js';

export default [{name: 'generator', everyMs: 500, create: createGenerator}];
