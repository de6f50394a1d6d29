import path from 'node:path';
import * as z from 'zod';

const schema = z.object({
    PORT: z.coerce.number().int().min(0).max(65535).default(4000),
    HOST: z.string().default('127.0.0.1'),
    DATA_DIR: z.string().default('data'),
    DATABASE_URL: z
        .string()
        .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
        .optional(),
    TRUST_PROXY: z.string().optional(),
    LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

/** Reads settings from the environment, where an empty one counts as unset. */
export const parseEnvironment = (shape, env) => {
    const result = shape.safeParse(Object.fromEntries(Object.entries(env).filter(([, value]) => value !== '')));
    if (!result.success)
        throw new Error(result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`).join('\n'));
    return result.data;
};

export const readSettings = (env) => {
    const values = parseEnvironment(schema, env);
    return {
        port: values.PORT,
        host: values.HOST,
        dataDir: path.resolve(values.DATA_DIR),
        databaseUrl: values.DATABASE_URL,
        trustProxy: values.TRUST_PROXY,
        logLevel: values.LOG_LEVEL,
        env,
    };
};
