import { program } from 'commander';
import { runDemo } from './demo';

program.name('marketplace');
program
  .command('demo')
  .description('run with sample shops and stand-ins for SMS and mobile money')
  .option('--empty', 'load no samples')
  .option('--lan', 'let phones on the same network connect')
  .action(runDemo);

void program.parseAsync();
