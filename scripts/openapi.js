// Writes docs/openapi.json from the routes.
import {writeFileSync} from 'node:fs';
import {ROUTES} from '../api/features/index.js';
import {describeApi} from '../api/http/openapi.js';

writeFileSync(new URL('../docs/openapi.json', import.meta.url), `${JSON.stringify(describeApi(ROUTES), null, 2)}\n`);
