// The `trace` command. A verb's code is loaded only when it runs.
import { program } from 'commander';

import { runVerb } from './verb';

// npm starts a script in the project's folder.
process.chdir(process.env.INIT_CWD ?? '.');

program
  .name('trace')
  .description('Reads simulation traces. Each verb prints one JSON object, with times in timescale units.')
  .showHelpAfterError();

program
  .command('read')
  .description("print a trace's format, timescale and end, and every change of some signals")
  .argument('<trace>', 'a trace file')
  .argument('[path...]', 'scopes and name joined with dots, such as tb.dut.data')
  .action(runVerb(async () => (await import('./verbs/read')).read));

void program.parseAsync();
