#!/usr/bin/env node
import {parseArgs} from 'node:util';
import backup from './commands/backup.js';
import resetPassword from './commands/resetPassword.js';
import restore from './commands/restore.js';
import serve from './commands/serve.js';
import {isDatabaseAway, isDiskFull} from './db/faults.js';
import {readSettings} from './settings.js';
import {VERSION} from './version.js';

/** A command is `{name, operand?, options?, summary, help, run(settings, operand, options)}`. */
const COMMANDS = [serve, backup, restore, resetPassword];

const usageOf = ({name, operand}) => (operand ? `${name} <${operand}>` : name);

const HELP = `Usage: academy-staff <command>

${COMMANDS.map((command) => `  ${usageOf(command).padEnd(24)}${command.summary}`).join('\n')}

Settings are environment variables. Every command reads these two:
  DATA_DIR                The folder of the embedded database and the files (./data)
  DATABASE_URL            A PostgreSQL database, in place of the embedded one

academy-staff <command> --help says more, and --version gives the version.`;

class UsageError extends Error {}

const readArguments = (command, args) => {
    try {
        const options = {help: {type: 'boolean', short: 'h'}, ...command.options};
        return parseArgs({args, options, allowPositionals: true});
    } catch (error) {
        throw new UsageError(`${error.message.split('. ')[0]}. See: academy-staff ${command.name} --help`);
    }
};

const main = async ([name, ...args]) => {
    if (['--help', '-h', 'help'].includes(name)) return console.log(HELP);
    if (name === '--version') return console.log(VERSION);
    const command = COMMANDS.find((known) => known.name === name);
    if (!command) throw new UsageError(name ? `There is no command "${name}".\n\n${HELP}` : HELP);

    const usage = `Usage: academy-staff ${usageOf(command)}\n\n${command.help}`;
    const {values, positionals} = readArguments(command, args);
    if (values.help) return console.log(usage);
    if (positionals.length !== (command.operand ? 1 : 0) || positionals[0] === '') throw new UsageError(usage);
    await command.run(readSettings(process.env), positionals[0], values);
};

const explain = (error) => {
    const reason = error.message || error.code;
    if (isDiskFull(error)) return `The disk is full (${reason}).`;
    if (isDatabaseAway(error)) return `The database cannot be reached (${reason}).`;
    return error.severity ? `PostgreSQL refused: ${reason}` : reason;
};

await main(process.argv.slice(2)).catch((error) => {
    console.error(explain(error));
    process.exitCode = error instanceof UsageError ? 2 : 1;
});
