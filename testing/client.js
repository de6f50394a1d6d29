/**
 * A small HTTP client for tests, the demo and the benchmarks. `get`, `post`, `patch`, `put` and
 * `delete` give the reply's body and throw on a refusal; `send` gives `{status, body, headers}`.
 */
export const createClient = (url, account = {}) => {
    const send = async (method, path, body, headers = {}) => {
        const isForm = body instanceof FormData;
        const response = await fetch(url + path, {
            method,
            body: isForm ? body : JSON.stringify(body),
            headers: {
                ...(account.token && {authorization: `Bearer ${account.token}`}),
                ...(body !== undefined && !isForm && {'content-type': 'application/json'}),
                ...headers,
            },
        });
        const isJson = response.headers.get('content-type')?.includes('json');
        return {
            status: response.status,
            headers: response.headers,
            body: isJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
        };
    };

    const expectSuccess = (method) => async (path, body, headers) => {
        const reply = await send(method, path, body, headers);
        if (reply.status >= 300)
            throw new Error(`${method} ${path} gave ${reply.status}: ${JSON.stringify(reply.body)}`);
        return reply.body;
    };

    const [get, post, patch, put, remove] = ['GET', 'POST', 'PATCH', 'PUT', 'DELETE'].map(expectSuccess);

    return {
        ...account,
        url,
        id: account.user?.id,
        send,
        get,
        post,
        patch,
        put,
        delete: remove,
        /** A refusal as `'409 task_submitted'`. A bad field's own code stands in for `invalid_input`. */
        async refusal(...request) {
            const {status, body} = await send(...request);
            const {code, details} = body.error ?? {};
            return `${status} ${code === 'invalid_input' ? Object.values(details.fields)[0].code : code}`;
        },
        /** Every item of a list. */
        async all(path) {
            const items = [];
            for (let cursor = ''; cursor !== null;) {
                const page = await get(cursor ? `${path}${path.includes('?') ? '&' : '?'}cursor=${cursor}` : path);
                items.push(...page.items);
                cursor = page.nextCursor;
            }
            return items;
        },
        upload: (name, bytes, headers) => post('/attachments', fileForm(name, bytes), headers),
    };
};

export const fileForm = (name, bytes, type) => {
    const form = new FormData();
    form.append('file', new Blob([bytes], {type}), name);
    return form;
};
