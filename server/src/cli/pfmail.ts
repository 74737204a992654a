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
    .description('put .eml or mbox files into a mailbox, as mail that its owner trusts')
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

// A reader such as `head` may stop listening before we have finished.
process.stdout.on('error', () => process.exit());

await program.parseAsync().catch(fail);
