import { runManageCommand } from './server-process';

runManageCommand(process.argv.slice(2));
