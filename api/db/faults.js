const DISK_FULL = /^(ENOSPC|EDQUOT|EFBIG|SQLITE_FULL|SQLITE_IOERR_SHMSIZE|53100)$/;
const NETWORK = /^(ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|EHOSTUNREACH|ENETUNREACH|ENOTFOUND|EAI_AGAIN)$/;
const SQLITE_AWAY = /^SQLITE_(BUSY|IOERR|CANTOPEN)/;
// Connection faults, a shutdown or start-up, no free connection, an abandoned transaction, a read-only standby.
const POSTGRES_AWAY = /^(08...|57P0.|53300|25P03|25006)$/;
// pg gives these no code.
const CONNECTION_LOST = /^Connection terminated|^timeout exceeded when trying to connect|not queryable$/;

export const isDiskFull = (error) => DISK_FULL.test(error.code);

export const isDatabaseAway = (error) =>
    error.syscall === 'connect' ||
    [NETWORK, SQLITE_AWAY, POSTGRES_AWAY].some((codes) => codes.test(error.code)) ||
    CONNECTION_LOST.test(error.message);
