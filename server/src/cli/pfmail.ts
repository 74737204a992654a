#!/usr/bin/env node
import { program } from 'commander';

program.command('inspect <file...>').action(async (files: string[]) => (await import('./inspect')).inspect(files));

await program.parseAsync();
