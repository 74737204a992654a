const { execSync } = require('node:child_process');
const { join } = require('node:path');

module.exports = () => {
    execSync('npx tsx scripts/build.ts test-server', { cwd: join(__dirname, '../../..'), stdio: 'inherit' });
};
