import './loadEnvFile';
import { OPERATORS, type Operator } from '@marketplace/contract/orders/payMethods';
import { Argument, program } from 'commander';
import { version } from '../../package.json';
import { Outage } from '../db/outages';
import { SetupError } from '../db/setupError';
import type { DemoOptions } from './demo';
import type { ModeratorAction } from './moderator';
import type { PaymentTestOptions } from './paymentTest';
import { say } from './progress';

// Each command loads only its own code: `serve` never runs the demo's, nor the embedded database.
program.name('marketplace').description('Settings come from the environment, or from .env in this folder.').version(version);
program
  .command('demo')
  .description('run with sample shops and stand-ins for SMS and mobile money')
  .option('--empty', 'load no samples')
  .option('--lan', 'let phones on the same network connect')
  .action(async (options: DemoOptions) => (await import('./demo')).runDemo(options));
program
  .command('serve')
  .description('run for real users, on PostgreSQL and Kannel')
  .action(async () => (await import('./serve')).runServe());
program
  .command('moderator')
  .description('give the moderator role to a phone number, take it away, or issue the key for its authenticator app')
  .addArgument(new Argument('<action>').choices(['add', 'remove', 'authenticator']))
  .argument('<phone...>')
  .action(async (action: ModeratorAction, phoneParts: string[]) => {
    const [{ withDatabase }, { runModerator }] = await Promise.all([import('./storage'), import('./moderator')]);
    say(await withDatabase(db => runModerator(db, action, phoneParts.join(' '))));
  });
program
  .command('delete-account <phone...>')
  .description('delete the account of someone who asks for it and can no longer sign in')
  .option('--yes', 'do it; without this, only say whose account it is')
  .action(async (phoneParts: string[], options: { yes?: boolean }) =>
    (await import('./deleteAccount')).runDeleteAccount(phoneParts.join(' '), options)
  );
program
  .command('payment-test')
  .description("make one small mobile money charge with your merchant settings, and explain the operator's replies")
  .addArgument(new Argument('<operator>').choices(OPERATORS))
  .argument('<phone...>')
  .option('--amount <amount>', 'such as 1000FC or 1USD')
  .option('--resume <reference>', 'ask again about an earlier test, and charge nothing')
  .action(async (operator: Operator, phoneParts: string[], options: PaymentTestOptions) =>
    (await import('./paymentTest')).runPaymentTest(operator, phoneParts.join(' '), options)
  );
program
  .command('backup <file>')
  .description('copy the database and photos into a new file; the server may be running')
  .action(async (file: string) => (await import('./backup')).runBackup(file));
program
  .command('restore <file>')
  .description('load a backup into an empty database and photo folder')
  .action(async (file: string) => (await import('./restore')).runRestore(file));
program
  .command('move-photos')
  .description('copy the photos of MEDIA_DIR to the bucket at S3_URL; a second run copies only what is missing')
  .action(async () => (await import('./movePhotos')).runMovePhotos());

program.parseAsync().catch((error: NodeJS.ErrnoException) => {
  // The system's own refusals, such as a folder that cannot be written to, already name their cause.
  const explainsItself = error instanceof SetupError || error instanceof Outage || error.syscall;
  if (!explainsItself) throw error;
  process.stderr.write(`${error.message}\n`, () => process.exit(1));
});
