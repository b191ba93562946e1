// Names and times here are those of the design in sample/. Its unit is 1 ns.
import type { TFunction } from 'i18next';

import type { Params } from '../../domain/decoders';
import { busTitle, newDecoderRow } from '../../domain/session/decoderRows';
import { newGroupRow, newSession, newSignalRow, newTab } from '../../domain/session/model';
import type { Row, Session, SignalRow, ViewTab } from '../../domain/session/model';
import type { Path, Time } from '../../trace/messages';
import type { App } from '../app';
import type { TraceEntry } from '../library/entries';

const tb = ['TOP', 'tb'];
export const pathOf = (name: string): Path => [...tb, ...name.split('.')];

function signal(name: string, style?: Partial<SignalRow>): Row {
  return { ...newSignalRow(pathOf(name), 'hex'), ...style };
}

const signals = (...names: string[]): Row[] => names.map((name) => signal(name));

/** `stem` is the path of each signal, up to its role. */
function decoder(protocol: string, stem: string, signals: string, params: Params = {}): Row {
  const roles = Object.fromEntries(signals.split(' ').map((role) => [role, pathOf(stem + role)]));
  return newDecoderRow({ protocol, roles, params }, busTitle({ protocol }));
}

const axiWrites = 'awaddr awvalid awready wdata wvalid wready bresp bvalid bready';
const axiReads = 'araddr arvalid arready rdata rresp rvalid rready';
const axi = (): Row => decoder('axi4lite', 'soc.', `aclk aresetn ${axiWrites} ${axiReads}`);
const apb = (): Row => decoder('apb', 'soc.', 'pclk presetn psel penable pwrite paddr pwdata prdata pready pslverr');

function busRows(t: TFunction): Row[] {
  return [
    signal('clk'),
    signal('soc.cpu.state', { enumerated: true }),
    axi(),
    apb(),
    decoder('spi', 'spi_', 'sclk mosi miso cs_n'),
    decoder('i2c', 'i2c_', 'scl sda'),
    decoder('uart', 'uart_', 'tx', { baud: 500_000 }),
    signal('current', { format: 'sdec', analog: 'fixed', fracBits: 8 }),
    newGroupRow(t('sample.serial'), signals('spi_sclk', 'spi_miso', 'uart_tx', 'i2c_scl', 'i2c_sda')),
  ];
}

function hangRows(t: TFunction): Row[] {
  return [
    signal('soc.aclk'),
    signal('soc.cpu.state', { enumerated: true }),
    axi(),
    ...signals('soc.arvalid', 'soc.arready', 'soc.awaddr', 'soc.bresp'),
    newGroupRow(t('sample.bridge'), [
      signal('soc.bridge.phase', { enumerated: true }),
      apb(),
      ...signals('soc.psel', 'soc.pready', 'soc.pslverr'),
    ]),
  ];
}

/** One round of the firmware, in which each box has room for its label on a phone. */
const phoneSpan = 52_000n;

export function sampleSession({ t, screens }: App, { id, fileName }: TraceEntry): Session {
  const halfSpan = screens.hasRoomForPanes() ? phoneSpan : phoneSpan / 2n;
  const openScopes = [tb.slice(0, 1), tb, pathOf('soc')];

  function tabOf(title: string, rows: Row[], { middle, cursorA }: { middle: Time; cursorA: Time }): ViewTab {
    const tab = newTab(title, { startTime: middle - halfSpan, endTime: middle + halfSpan });
    return { ...tab, content: { ...tab.content, rows }, view: { ...tab.view, cursorA, openScopes } };
  }

  const buses = tabOf(t('sample.buses'), busRows(t), { middle: 420_000n, cursorA: 432_000n });
  const hang = tabOf(t('sample.hang'), hangRows(t), { middle: 1_252_500n, cursorA: 1_240_000n });
  return { ...newSession(id, fileName, buses), tabs: [buses, hang] };
}
