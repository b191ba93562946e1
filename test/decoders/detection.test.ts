import { mapValues } from 'es-toolkit';
import { describe, expect, test } from 'vitest';

import { detectBuses, validateBus } from '../../src/domain/decoders';
import { Cancelled } from '../../src/trace/engine';
import { joinPath } from '../../src/trace/paths';
import { openVcd } from '../support/engine';
import { bodyOf, type Change, cycles, i2cChanges, serial, spiChanges } from './waves';

/** Each variable is `scope.name`, then `/width` and `=code` where needed. Changes go by code. */
function design(variables: string, changes: Change[] = [[0, {}]], timescale = '1ns') {
  const declarations = variables
    .trim()
    .split(/\s+/)
    .map((variable) => {
      const [, path = '', width = 1, code = path] = /^([^/=]+)(?:\/(\d+))?(?:=(.+))?$/.exec(variable)!;
      const scopes = path.split('.');
      const declaration = `$var wire ${width} ${code} ${scopes.pop()} $end`;
      return scopes.reduceRight((inner, scope) => `$scope module ${scope} $end ${inner} $upscope $end`, declaration);
    });
  return openVcd(
    `$timescale ${timescale} $end\n${declarations.join('\n')}\n$enddefinitions $end\n${bodyOf(changes)}\n`,
  );
}

async function detected(...args: Parameters<typeof design>) {
  const trace = await design(...args);
  const buses = await detectBuses(trace);
  for (const bus of buses) expect(await validateBus(trace.hierarchy, bus)).toEqual([]);
  return buses.map((bus) => ({ ...bus, roles: mapValues(bus.roles, joinPath) }));
}

const each = (names: string, spell: (name: string) => string) => names.replace(/(?<![/=\w])[a-z]\w*/g, spell);

const axi =
  'awaddr/32 awvalid awready wdata/32 wvalid wready bvalid bready araddr/32 arvalid arready rdata/32 rvalid rready';
const apb = 'penable pwrite paddr/32 pwdata/32 prdata/32';
const ahb = 'haddr/32 hwrite htrans/2 hwdata/32 hrdata/32 hready';

const frames = (text: string) =>
  [...text].map((letter) => `0${[...letter.charCodeAt(0).toString(2).padStart(8, '0')].reverse().join('')}1`).join('');

describe('names', () => {
  test.each([
    ['s_axi', (name) => `tb.s_axi_${name}`],
    ['m00_axi', (name) => `tb.M00_AXI_${name.toUpperCase()}`],
    ['tb', (name) => `tb.${name}_${/ready|^rdata/.test(name) ? 'o' : 'i'}`],
    ['mem', (name) => `tb.io_mem_${name.replace(/(addr|data)/, 'bits_$1').replace(/(bits|valid|ready)/, '_$1')}`],
    ['ctrl', (name) => `tb.ctrl${name.replace(/^./, (first) => first.toUpperCase())}`],
    ['bus_if', (name) => `tb.dut.bus_if.${name}`],
  ])('finds the AXI4-Lite bus %s', async (name, spell) => {
    const roles = { aclk: 'tb.clk', awaddr: spell('awaddr'), rready: spell('rready') };
    expect(await detected(`tb.clk_en tb.clk ${each(axi, spell)}`)).toMatchObject([
      { protocol: 'axi4lite', name, roles },
    ]);
  });

  test('joins the two records of a bus', async () => {
    const spell = (name: string) => `tb.axi_${/^(a?w|ar)ready|^[br]valid|^rdata/.test(name) ? 's2m' : 'm2s'}.${name}`;
    expect(await detected(`tb.clk ${each(axi, spell)}`)).toMatchObject([
      { name: 'axi', scope: ['tb'], roles: { arvalid: 'tb.axi_m2s.arvalid', arready: 'tb.axi_s2m.arready' } },
    ]);
  });

  test('passes over full AXI4, and a bus with no clock', async () => {
    const bus = each(axi, (name) => `tb.m_${name}`);
    expect(await detected(`tb.clk tb.m_arlen/8 ${bus}`)).toEqual([]);
    expect(await detected(bus)).toEqual([]);
  });

  test("prefers the bus's own clock, and reads a reset by its polarity", async () => {
    const resetsOf = async (variables: string, level: number) => {
      const all = `tb.clk tb.m_aclk tb.s_aclk ${variables} ${each(axi, (name) => `tb.s_${name}`)}`;
      const { aclk, aresetn, rst } = (await detected(all, [[0, { r: level }]]))[0]!.roles;
      expect(aclk).toBe('tb.s_aclk');
      return { aresetn, rst };
    };
    expect(await resetsOf('tb.rst=r', 0)).toEqual({ rst: 'tb.rst' });
    expect(await resetsOf('tb.rst_ni=r', 1)).toEqual({ aresetn: 'tb.rst_ni' });
    expect(await resetsOf('tb.phy_rst=r', 0)).toEqual({});
    expect(await resetsOf('tb.reset=r', 1)).toEqual({});
  });

  test('proposes APB once per select line, and AHB also with none', async () => {
    const all = `clk ${apb} psel_uart psel2 psel2_q ${ahb} hsel_rom`;
    const buses = await detected(each(all, (name) => `tb.${name}`));
    expect(buses.map(({ name, roles }) => [name, roles.psel ?? roles.hsel])).toEqual([
      ['uart', 'tb.psel_uart'],
      ['tb 2', 'tb.psel2'],
      ['rom', 'tb.hsel_rom'],
      ['tb', undefined],
    ]);
  });

  test.each([
    ['wb_cyc_o wb_stb_o wb_we_o wb_adr_o/8 wb_dat_i/8 wb_dat_o/8 wb_ack_i wb_clk_i', 'wb_dat_o', 'wb_dat_i'],
    ['i_wb_cyc i_wb_stb i_wb_we i_wb_addr/8 o_wb_data/8 i_wb_data/8 o_wb_ack i_clk', 'i_wb_data', 'o_wb_data'],
  ])("tells Wishbone's data buses apart in %s", async (all, written, read) => {
    expect(await detected(each(all, (name) => `tb.${name}`))).toMatchObject([
      { name: 'wb', roles: { dat_w: `tb.${written}`, dat_r: `tb.${read}` } },
    ]);
  });

  test('folds aliases, whether they share a signal or only its values', async () => {
    const line = (code: string, text: string) => serial(code, 0, 1000, `1${frames(text)}1`);
    const buses = await detected('tb.a.uart.tx=a tb.a.uart.core.txd_o=a tb.b.uart.tx=b tb.b.uart.core.txd_o=c', [
      ...line('a', 'one'),
      ...line('b', 'two'),
      ...line('c', 'two'),
    ]);
    expect(buses.map(({ name }) => name)).toEqual(['a.uart', 'b.uart']);
  });
});

describe('parameters', () => {
  test.each([
    [9600, '1ns', 1e9 / 9600],
    [115200, '1ns', 8640],
    [6_250_000, '1ns', 160],
    [0.0125, '1s', 80],
  ])('measures a baud of %d', async (baud, timescale, bitTime) => {
    const changes = serial('t', 0, bitTime, `11${frames('Hello')}111${frames('!')}1`);
    expect(await detected('tb.uart0_txd=t tb.uart0_rxd tb.uart0_tx_busy=t', changes, timescale)).toMatchObject([
      {
        protocol: 'uart',
        name: 'uart0',
        roles: { tx: 'tb.uart0_txd', rx: 'tb.uart0_rxd' },
        params: { baud, dataBits: 8, parity: 'none', inverted: false },
      },
    ]);
  });

  test('sees that a UART is inverted, and that CAN or a strobe is none', async () => {
    const bits = [...'Hello'].map((letter) => '1'.repeat(15) + frames(letter)).join('');
    const inverted = serial(
      't',
      0,
      1000,
      `${bits}1`.replace(/./g, (bit) => String(1 - Number(bit))),
    );
    expect(await detected('tb.tx=t', inverted)).toMatchObject([{ params: { baud: 1e6, inverted: true } }]);
    expect(await detected('tb.can_tx=t', inverted)).toEqual([]);
    expect(await detected('tb.start_tx=t', serial('t', 0, 10, `${'0'.repeat(40)}1`.repeat(9)))).toEqual([]);
  });

  test.each([0, 1, 2, 3])('finds SPI in mode %i, with its word length', async (mode) => {
    const [cpol, cpha] = [mode >> 1, mode & 1];
    const changes = spiChanges(['101001110010', '011011000101'], cpol, cpha);
    expect(await detected('tb.clk tb.SCK=sclk tb.MOSI=mosi tb.MISO=miso tb.CS#=cs_n', changes)).toMatchObject([
      { protocol: 'spi', roles: { sclk: 'tb.SCK', cs_n: 'tb.CS#' }, params: { cpol, cpha, wordBits: 12 } },
    ]);
  });

  test('finds I2C on the lines, not on their drivers', async () => {
    const all = 'tb.i2c_scl_o tb.i2c_sda_o tb.i2c_scl_oe tb.i2c_sda_oe tb.i2c_scl_i=scl tb.i2c_sda_i=sda';
    expect(await detected(all, i2cChanges('S 10100000 0 P'))).toMatchObject([
      { protocol: 'i2c', name: 'i2c', roles: { scl: 'tb.i2c_scl_i', sda: 'tb.i2c_sda_i' } },
    ]);
  });

  test.each([
    ['classic', 'stall', [{ stb: 1, stall: 0 }, { ack: 1 }]],
    ['pipelined', 'stall', [{ stb: 1, stall: 0, ack: 1 }]],
    ['pipelined', '', [{ stb: 1 }, { stb: 0, ack: 1 }]],
  ])('finds %s Wishbone by its handshake', async (mode, stall, transfer) => {
    const all = `clk cyc stb we adr dat_w dat_r ack ${stall}`;
    const changes = cycles('clk', [{ cyc: 1, stb: 0, ack: 0 }, ...transfer]);
    expect(
      await detected(
        each(all, (name) => `tb.${name}=${name}`),
        changes,
      ),
    ).toMatchObject([{ params: { mode } }]);
  });

  test("finds RISC-V's retire and fetch ports, and not another processor's", async () => {
    const retire = 'tb.clk=clk tb.rvfi_insn/32=i tb.rvfi_pc_rdata/64=p tb.rvfi_pc_wdata/64 tb.rvfi_valid=v';
    const fetch = 'tb.clk=clk tb.mem_rdata/32=i tb.mem_addr/32=p tb.mem_valid tb.mem_instr=v tb.mem_ready=v';
    const running = (i: number) => cycles('clk', [{ v: 1, p: 0, i }]);
    expect(await detected(retire, running(0x13))).toMatchObject([
      { roles: { pc: 'tb.rvfi_pc_rdata' }, params: { xlen: 64 } },
    ]);
    expect(await detected(fetch, running(0x13))).toMatchObject([
      { roles: { valid: 'tb.mem_instr' }, params: { xlen: 32 } },
    ]);
    expect(await detected(retire, cycles('clk', [{ v: 1, p: 0, i: 0x13 }, { i: 0x93 }]))).toEqual([]);
    expect(await detected(retire, running(0xffffffff))).toEqual([]);
  });
});

test('detection can be cancelled', async () => {
  await expect(detectBuses(await design('tb.tx'), { signal: AbortSignal.abort() })).rejects.toThrow(Cancelled);
});
