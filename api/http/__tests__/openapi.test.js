import assert from 'node:assert/strict';
import {readFileSync} from 'node:fs';
import {describe, it} from 'node:test';
import {ROUTES} from '../../features/index.js';
import {describeApi} from '../openapi.js';

const described = JSON.parse(JSON.stringify(describeApi(ROUTES)));

describe('the OpenAPI description', () => {
    it('should be current in docs/, where `npm run openapi` writes it', () => {
        assert.deepEqual(JSON.parse(readFileSync(new URL('../../../docs/openapi.json', import.meta.url))), described);
    });

    it('should have one operation with a summary for each route', () => {
        const summaries = Object.values(described.paths).flatMap((methods) =>
            Object.values(methods).map(({summary}) => summary),
        );
        assert.equal(summaries.filter(Boolean).length, ROUTES.length);
    });

    it('should give fields with their limits, files, parameters and access', () => {
        const {paths} = described;
        const task = paths['/tasks'].post.requestBody.content['application/json'].schema;
        assert.deepEqual(task.required, ['title', 'assigneeId', 'dueAt']);
        assert.equal(task.properties.title.maxLength, 200);
        assert.ok(paths['/attachments'].post.requestBody.content['multipart/form-data'].schema.properties.file);
        assert.deepEqual(
            paths['/tasks/{id}'].get.parameters.map(({name}) => name),
            ['id'],
        );
        assert.equal(paths['/tasks'].get.parameters.find(({name}) => name === 'limit').schema.maximum, 100);
        assert.deepEqual(paths['/auth/login'].post.security, []);
    });
});
