/** `pfmail` as its users run it: the built command, in a process of its own. */
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';

type Environment = Record<string, string | undefined>;

/** `root` is the package's folder. */
export function startPfmail(args: string[], env: Environment, root = '.') {
    const command = resolve(root, 'dist/server/pfmail.js');
    const child = spawn(process.execPath, [command, ...args], { cwd: root, env: { PATH: process.env.PATH, ...env } });
    const output = { stdout: '', stderr: '' };
    child.stdout.setEncoding('utf8').on('data', (text) => (output.stdout += text));
    child.stderr.setEncoding('utf8').on('data', (text) => (output.stderr += text));
    return { child, output, closed: once(child, 'close') };
}

export async function runPfmail(args: string[], env: Environment = {}) {
    const { output, closed } = startPfmail(args, env);
    const [status] = await closed;
    return { status, ...output };
}

export async function spawnServer(env: Environment, command = 'serve', root?: string) {
    const { child, output, closed } = startPfmail([command], env, root);
    const [, port, smtpPort] = await new Promise<RegExpExecArray>((resolve, reject) => {
        child.stdout.on('data', () => {
            const ports = /HTTP: \S+:(\d+)\nSMTP: \S+:(\d+),/.exec(output.stdout);
            if (ports) resolve(ports);
        });
        void closed.then(() => reject(new Error(`pfmail ${command} ended: ${output.stderr}`)));
    });
    return {
        url: `http://127.0.0.1:${port}`,
        smtpPort: Number(smtpPort),
        pid: child.pid!,
        output,
        /** Resolves with the exit status. */
        async stop(signal: NodeJS.Signals = 'SIGTERM') {
            child.kill(signal);
            return (await closed)[0];
        },
    };
}
