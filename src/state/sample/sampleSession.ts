// Names and times here are those of the design in sample/. Its unit is 1 ns.
import type { TFunction } from 'i18next';

import type { Params } from '../../domain/decoders';
import { busTitle, newDecoderRow } from '../../domain/session/decoderRows';
import { newGroupRow, newSession, newSignalRow, newTab } from '../../domain/session/model';
import type { Row, Session, SignalRow, TabView, ViewTab } from '../../domain/session/model';
import type { TraceEntry } from '../library/entries';

const tb = ['TOP', 'tb'];
const soc = [...tb, 'soc'];

function signal(name: string, style?: Partial<SignalRow>): Row {
  return { ...newSignalRow([...soc, ...name.split('.')], 'hex'), ...style };
}

/** Each signal is named as its role. */
function decoder(protocol: string, instance: string, signals: string, params: Params = {}): Row {
  const roles = Object.fromEntries(signals.split(' ').map((role) => [role, [...soc, instance, role]]));
  return newDecoderRow({ protocol, roles, params }, busTitle({ protocol }));
}

const axiWrites = 'awaddr awvalid awready wdata wvalid wready bresp bvalid bready';
const axiReads = 'araddr arvalid arready rdata rresp rvalid rready';
const axi = (): Row => decoder('axi4lite', 'cpu', `aclk aresetn ${axiWrites} ${axiReads}`);
const apb = (): Row => decoder('apb', 'regs', 'pclk presetn psel penable pwrite paddr pwdata prdata pready pslverr');

function tabOf(title: string, view: Pick<TabView, 'zoomStart' | 'zoomEnd' | 'cursorA'>, rows: Row[]): ViewTab {
  const tab = newTab(title, { startTime: view.zoomStart, endTime: view.zoomEnd });
  return { ...tab, content: { ...tab.content, rows }, view: { ...tab.view, ...view, openScopes: [['TOP'], tb, soc] } };
}

function busesTab(t: TFunction): ViewTab {
  return tabOf(t('sample.buses'), { zoomStart: 392_000n, zoomEnd: 444_000n, cursorA: 412_000n }, [
    signal('clk'),
    signal('cpu.state', { enumerated: true }),
    axi(),
    apb(),
    signal('current', { path: [...tb, 'current'], format: 'sdec', analog: 'fixed', fracBits: 8 }),
    newGroupRow(t('sample.serial'), [
      decoder('spi', 'spi0', 'sclk mosi miso cs_n'),
      decoder('i2c', 'i2c0', 'scl sda'),
      decoder('uart', 'uart0', 'tx', { baud: 500_000 }),
      ...['uart_tx', 'i2c_scl', 'i2c_sda', 'spi_sclk', 'spi_miso'].map((name) => signal(name)),
    ]),
  ]);
}

function hangTab(t: TFunction): ViewTab {
  return tabOf(t('sample.hang'), { zoomStart: 1_222_000n, zoomEnd: 1_274_000n, cursorA: 1_244_000n }, [
    signal('aclk'),
    signal('cpu.state', { enumerated: true }),
    axi(),
    ...['arvalid', 'arready', 'awaddr', 'bresp'].map((name) => signal(name)),
    newGroupRow(t('sample.bridge'), [
      signal('bridge.phase', { enumerated: true }),
      apb(),
      ...['psel', 'pready', 'pslverr'].map((name) => signal(name)),
    ]),
  ]);
}

export function sampleSession(t: TFunction, { id, fileName }: TraceEntry): Session {
  const first = busesTab(t);
  return { ...newSession(id, fileName, first), tabs: [first, hangTab(t)] };
}
