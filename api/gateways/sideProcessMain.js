// What `inSideProcess` starts. It ends with the server, whose channel alone keeps it running.

// Ctrl+C and systemd signal every process, while the server lets its requests finish.
process.on('SIGINT', () => {}).on('SIGTERM', () => {});

process.on('message', async ({input}) => {
    try {
        const {default: work} = await import(process.argv[2]);
        process.send({output: await work(input)});
    } catch ({message, stack, code, status, details}) {
        process.send({error: {message, stack, code, status, details}});
    }
});
