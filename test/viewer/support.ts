import { runCommand } from '../../src/state/commands/command';
import { startTestApp } from '../support/app';
import { counterVcd } from '../support/counter';

/** The counter's 2,000 ns, with its clock and count shown. */
export async function openCounter() {
  const started = await startTestApp();
  await started.receive({ 'counter.vcd': counterVcd(100) });
  await started.addSignals('tb.clk', 'tb.counter.count');
  return {
    ...started,
    run: (command) => runCommand(started.app, command),
    /** Picks from the menu that was shown last. */
    choose: (title) =>
      started.shown
        .findLast(({ name }) => name === 'menu')
        .items.find((item) => item.title === title)
        .run(),
  };
}
