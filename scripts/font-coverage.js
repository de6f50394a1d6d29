// Lists the characters that a contract's PDF can print. Run it after a change to the fonts.
import {writeFileSync} from 'node:fs';
import {describeCoverage} from '../api/features/contracts/fonts.js';
import {COVERAGE_FILE} from '../api/features/contracts/printable.js';

writeFileSync(COVERAGE_FILE, describeCoverage());
