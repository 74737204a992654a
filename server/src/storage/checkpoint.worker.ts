import Sqlite from 'better-sqlite3';

export default (file: string): void => {
    const sqlite = new Sqlite(file, { fileMustExist: true });
    try {
        sqlite.pragma('wal_checkpoint(PASSIVE)');
    } finally {
        sqlite.close();
    }
};
