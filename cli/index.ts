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

program
  .command('decode')
  .description("print a bus's transactions")
  .argument('<trace>', 'a trace file')
  .argument('<protocol>', 'such as uart or axi4lite')
  .requiredOption('--roles <json>', 'each role and its path, such as {"tx": "tb.dut.txd"}')
  .option('--params <json>', 'such as {"baud": 9600}', '{}')
  .action(runVerb(async () => (await import('./verbs/decode')).decode));

program
  .command('buses')
  .description('print the buses found in a trace, with the roles and parameters that decode takes')
  .argument('<trace>', 'a trace file')
  .action(runVerb(async () => (await import('./verbs/buses')).buses));

program
  .command('findings')
  .description('print what went wrong, most telling first: lasting X, stalls, bus errors and unanswered requests')
  .argument('<trace>', 'a trace file')
  .option('--at <text>', 'a time or a log line: print what led up to it')
  .action(runVerb(async () => (await import('./verbs/findings')).findings));

program
  .command('compare')
  .description("print each signal's first difference between two runs, earliest first, in the later run's units")
  .argument('<before>', 'a trace file')
  .argument('<after>', 'another run of the same design, in any format and timescale')
  .option('--from <time>', 'where to start, such as 200ns')
  .option('--ignore <glob...>', 'signals to leave out, such as "tb.monitor.*"')
  .action(runVerb(async () => (await import('./verbs/compare')).compare));

program
  .command('gtkw')
  .description('print the view that a GTKWave session gives, and what it skips')
  .argument('<session>', 'a .gtkw or .sav file, with its translate filters beside it')
  .argument('<trace>', 'a trace file')
  .action(runVerb(async () => (await import('./verbs/gtkw')).gtkw));

program
  .command('pack')
  .description("write a share file. A trace that is too large for mail is cut to the session's signals")
  .argument('<trace>', 'a trace file')
  .option('--gtkw <session>', 'the view to open with, and its translate filters beside it')
  .requiredOption('--out <file>', 'such as failure.wavezip')
  .action(runVerb(async () => (await import('./verbs/pack')).pack));

void program.parseAsync();
