import {hire, signUpDirector} from '../academy.js';
import {backendFor} from '../backend.js';
import {fileForm} from '../client.js';
import {OK} from './outcomes.js';

const NO_LIMITS = {count: async () => {}, forget: async () => {}, guess: (_name, _key, attempt) => attempt()};

/** A backend on which a test can sign up hundreds of academies. */
export const unlimitedBackendFor = (t, services) => backendFor(t, {services: {limiter: NO_LIMITS, ...services}});

/** A new academy that is ready for one case of the table: its people, a valid `request`, and a `sender` who may make it. */
export const stage = async ({url, services}, {method, path, outcomes, prepare}) => {
    const director = await signUpDirector(url);
    const cast = {director, owner: await hire(director)};
    const request = {method, path, params: {}, query: {}, headers: {}, ...(await prepare({...cast, services}))};
    return {...cast, request, sender: outcomes.director === OK ? director : cast.owner};
};

/** Sends a request as it stands: `params` are not escaped, and `raw` replaces the body. */
export const deliver = async ({url, token}, {method, path, params, query, headers, body, file, raw}) => {
    const address = `${url}${path.replace(/:(\w+)/g, (_, name) => params[name])}?${new URLSearchParams(query)}`;
    const payload = raw ?? (file ? fileForm(file.name, file.bytes) : JSON.stringify(body));
    const response = await fetch(address, {
        method,
        body: payload,
        headers: {
            ...(token && {authorization: `Bearer ${token}`}),
            ...(payload !== undefined && !(payload instanceof FormData) && {'content-type': 'application/json'}),
            ...headers,
        },
    });
    return {status: response.status, text: await response.text()};
};

/** A copy of `target` with the value at a path of keys replaced. */
export const withValue = (target, [key, ...rest], value) => {
    const next = rest.length ? withValue(target?.[key], rest, value) : value;
    return Array.isArray(target) ? Object.assign([...target], {[key]: next}) : {...target, [key]: next};
};
