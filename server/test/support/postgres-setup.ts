import { findPostgres, startPostgres } from './postgres';

export default async function setup(project) {
    const postgres = await startPostgres(findPostgres()!);
    project.provide('postgresUrl', postgres.url);
    return postgres.stop;
}
