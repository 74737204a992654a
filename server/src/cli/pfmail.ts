#!/usr/bin/env node
/** The `pfmail` command. Each subcommand is loaded when it is called, so that a small one starts quickly. */
import { program } from 'commander';
import manifest from '../../../package.json';
import { fail } from './output';

program.name('pfmail').description(manifest.description).version(manifest.version);

program
    .command('serve')
    .description('run the API, SMTP and the web app')
    .action(async () => (await import('./serve')).serve());

program
    .command('demo')
    .description('run the same in memory, with a canned mailbox')
    .option('--lan', 'open it to the local network, for a phone')
    .action(async (options: { lan?: boolean }) => (await import('./serve')).demo(options));

program
    .command('inspect <file...>')
    .description('print the cards found in .eml or mbox files, as one line of JSON a message')
    .action(async (files: string[]) => (await import('./inspect')).inspect(files));

program
    .command('import <address> <file...>')
    .description('put .eml or mbox files, or folders of them, into a mailbox, as mail that its owner trusts')
    .action(async (address: string, files: string[]) => (await import('./import')).importFiles(address, files));

program
    .command('reread <address>')
    .description("read a mailbox's mail again for cards, keeping what its owner did with them")
    .action(async (address: string) => (await import('./reread')).reread(address));

program
    .command('outgoing')
    .description('print the mail that waits to go outside, as one line of JSON a message')
    .action(async () => (await import('./outgoing')).outgoing());

program
    .command('dns')
    .description('print the DNS records to publish: MX, SPF, DKIM and DMARC')
    .action(async () => (await import('./dns')).dnsRecords());

program
    .command('queue')
    .description('count the mail and jobs that wait, and list the jobs that failed')
    .action(async () => (await import('./queue')).queue());

program
    .command('retry [job]')
    .description('try one failed job again now, or all failed jobs and postponed mail')
    .action(async (id?: string) => (await import('./queue')).retry(id));

program
    .command('backup <folder>')
    .description('copy the installation, as it is at one moment, to a new folder; the server may be running')
    .action(async (folder: string) => (await import('./copying')).backup(folder));

program
    .command('restore <folder>')
    .description('copy a backup to the empty data folder or database that the settings name')
    .action(async (folder: string) => (await import('./copying')).restore(folder));

program
    .command('move')
    .description('copy the SQLite installation in DATA_DIR to the PostgreSQL and blob store that the settings name')
    .action(async () => (await import('./copying')).move());

program
    .command('rewrap <new-key-file>')
    .description('put every mailbox key under a new master key; the server must be stopped')
    .action(async (file: string) => (await import('./rewrap')).rewrap(file));

// A reader such as `head` may stop listening before we have finished.
process.stdout.on('error', () => process.exit());

await program.parseAsync().catch(fail);
