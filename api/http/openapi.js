import * as z from 'zod';
import {ERRORS} from '../../domain/errors/index.js';
import {VERSION} from '../version.js';
import {currentOf, expectedInput} from './expected.js';

const jsonSchemaOf = (schema) => {
    const {$schema: _dialect, ...described} = z.toJSONSchema(schema, {io: 'input', unrepresentable: 'any'});
    return described;
};

const asJson = (schema) => ({'application/json': {schema}});

const parametersOf = ({query, access}, method, path) => {
    const {properties = {}, required = []} = query ? jsonSchemaOf(query) : {};
    return [
        ...[...path.matchAll(/:(\w+)/g)].map(([, name]) => ({
            name,
            in: 'path',
            required: true,
            schema: {type: 'string'},
        })),
        ...Object.entries(properties).map(([name, schema]) => ({
            name,
            in: 'query',
            required: required.includes(name),
            schema,
        })),
        ...(method !== 'GET' && access !== 'public' ? [{$ref: '#/components/parameters/IdempotencyKey'}] : []),
    ];
};

const FILE_FORM = {type: 'object', properties: {file: {type: 'string', contentMediaType: 'application/octet-stream'}}};

const requestBodyOf = (route) => {
    if (route.multipart) return {content: {'multipart/form-data': {schema: FILE_FORM}}};
    const body = currentOf(route) ? (route.body?.safeExtend(expectedInput.shape) ?? expectedInput) : route.body;
    return body && {required: !body.safeParse({}).success, content: asJson(jsonSchemaOf(body))};
};

const operationOf = (route, method, path) => ({
    summary: route.summary,
    tags: [path.split('/')[1]],
    'x-access': route.access,
    security: route.access === 'public' ? [] : undefined,
    parameters: parametersOf(route, method, path),
    requestBody: requestBodyOf(route),
    responses: {[route.status ?? '2XX']: {description: 'Success'}, default: {$ref: '#/components/responses/Error'}},
});

const errorReply = z.object({
    error: z.object({code: z.enum(Object.keys(ERRORS).sort()), message: z.string(), details: z.object().optional()}),
});

/** The OpenAPI 3.1 description of these routes, from the schemas that check their input. */
export const describeApi = (routes) => {
    const paths = {};
    for (const route of routes) {
        const [method, path] = route.route.split(' ');
        (paths[path.replace(/:(\w+)/g, '{$1}')] ??= {})[method.toLowerCase()] = operationOf(route, method, path);
    }
    return {
        openapi: '3.1.0',
        info: {title: 'Academy Staff', version: VERSION, description: 'api.md gives the conventions.'},
        security: [{token: []}],
        paths,
        components: {
            securitySchemes: {token: {type: 'http', scheme: 'bearer'}},
            parameters: {IdempotencyKey: {name: 'Idempotency-Key', in: 'header', schema: {type: 'string'}}},
            responses: {Error: {description: 'A refusal or a fault', content: asJson(jsonSchemaOf(errorReply))}},
        },
    };
};
