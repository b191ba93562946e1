import { describe, expect, test } from 'vitest';

import { cycles, decoded, transactionsOf } from './waves';

describe('APB', () => {
  test('a transfer lasts from its setup edge to the edge with pready', async () => {
    const changes = cycles('pclk', [
      { psel: 1, pwrite: 1, paddr: 0x4020, pwdata: 1, pready: 1, pslverr: 0 },
      { penable: 1 },
      { penable: 0, pwrite: 0, paddr: 0x40000010, pready: 0 },
      { penable: 1 },
      { pready: 1, prdata: 'x', pslverr: 1 },
      { penable: 0, pready: 0, paddr: 8 },
      { psel: 0 },
      { psel: 1 },
      { penable: 1 },
    ]);
    expect(await decoded('apb', changes)).toEqual([
      '10-20 W 4020 ← 01 ok',
      '30-50 R 4000_0010 → x error slverr',
      '60-70 R 08 error abandoned',
      '80-95 R 08 unanswered',
    ]);
  });

  test.each([
    ['presetn', 1, 0],
    ['presetn', 'h', 'x'],
    ['rst', 0, 1],
    ['rst', 'l', 'x'],
  ])('%s going from %s to %s cuts a transfer short', async (reset, released, asserted) => {
    const changes = cycles('pclk', [{ [reset]: released, psel: 1 }, { [reset]: asserted, penable: 1 }, { penable: 0 }]);
    expect(await decoded('apb', changes)).toEqual(['10-20 R 00 error reset']);
  });

  test('keeps every bit of wide words', async () => {
    const changes = cycles('pclk', [{ psel: 4, paddr: 2n ** 64n - 2n, prdata: 2n ** 129n + 5n }, { penable: 1 }]);
    const rows = await transactionsOf('apb', changes, {}, { psel: 3, paddr: 64, prdata: 130 });
    expect([rows.address(0), rows.data(0)]).toEqual(['fffffffffffffffe', [`2${'0'.repeat(31)}5`]]);
  });
});

describe('AXI4-Lite', () => {
  test('pairs outstanding reads in order, and tells unanswered from never accepted', async () => {
    const changes = cycles('aclk', [
      { arvalid: 1, araddr: 0x10, rready: 1, rresp: 0 },
      { arready: 1 },
      { araddr: 0x20 },
      { araddr: 0x30, rvalid: 1, rdata: 0xaa },
      { araddr: 0x40, arready: 0, rdata: 0xbb, rresp: 3 },
      { rvalid: 0 },
    ]);
    expect(await decoded('axi4lite', changes)).toEqual([
      '10-40 R 10 → aa ok',
      '30-50 R 20 → bb error decerr',
      '40-65 R 30 unanswered',
      '50-65 R 40 unanswered neverAccepted',
    ]);
  });

  test('lets W run ahead of AW, and a slave respond on the accepting edge', async () => {
    const changes = cycles('aclk', [
      { wvalid: 1, wready: 1, wdata: 1, bready: 1, bresp: 1 },
      { wdata: 2 },
      { wdata: 3, awvalid: 1, awready: 1, awaddr: 0x10, bvalid: 1 },
      { wvalid: 0, awaddr: 0x20, bresp: 2 },
      { awvalid: 0, bvalid: 0 },
    ]);
    expect(await decoded('axi4lite', changes)).toEqual([
      '10-30 W 10 ← 01 ok',
      '20-40 W 20 ← 02 error slverr',
      '30-55 W ← 03 unanswered neverAccepted',
    ]);
  });

  test('makes a row of each edge while nothing changes', async () => {
    const changes = cycles('aclk', [{ arvalid: 1, arready: 1, rvalid: 1, rready: 1 }, {}, {}]);
    expect(await decoded('axi4lite', changes)).toEqual([10, 20, 30].map((time) => `${time}-${time} R 00 → 00 ok`));
  });
});

test('an AHB-Lite beat lasts from its address phase to its data phase', async () => {
  const changes = cycles('hclk', [
    { hsel: 1, hready: 1, htrans: 2, hwrite: 1, haddr: 0x10, hresp: 0 },
    { htrans: 3, hwrite: 0, haddr: 0x14, hwdata: 7, hready: 0 },
    { hready: 1 },
    { haddr: 0x18, hready: 0, hresp: 1 },
    { htrans: 0, hready: 1, hrdata: 9 },
    { htrans: 1, hresp: 0 },
    { htrans: 2, hsel: 0 },
    { hsel: 1, hwrite: 1 },
    { hready: 0, hwdata: 5 },
  ]);
  expect(await decoded('ahblite', changes)).toEqual([
    '10-30 W 10 ← 07 ok',
    '30-50 R 14 → 09 error errorResponse',
    '80-95 W 18 ← 05 unanswered',
  ]);
});

describe('Wishbone', () => {
  test('a classic request lasts until it is answered', async () => {
    const changes = cycles('clk', [
      { cyc: 1, stb: 1, adr: 1, rst: 0, rty: 0 },
      {},
      { ack: 1, dat_r: 0x2a },
      { ack: 0, adr: 2 },
      { rst: 1 },
      { rst: 0, we: 1, dat_w: 3, rty: 1 },
      { cyc: 0, ack: 1 },
    ]);
    expect(await decoded('wishbone', changes)).toEqual([
      '10-30 R 01 → 2a ok',
      '40-50 R 02 error reset',
      '60-60 W 02 ← 03 error retry',
    ]);
  });

  test('pipelined requests are accepted at each edge without a stall', async () => {
    const changes = cycles('clk', [
      { cyc: 1, stb: 1, adr: 1, stall: 0 },
      { adr: 2, stall: 1 },
      { stall: 0, ack: 1, dat_r: 0x11 },
      { cyc: 0, stb: 0 },
      { cyc: 1, stb: 1, ack: 0, adr: 3, stall: 1 },
    ]);
    expect(await decoded('wishbone', changes, { mode: 'pipelined' })).toEqual([
      '10-30 R 01 → 11 ok',
      '20-40 R 02 error abandoned',
      '50-55 R 03 unanswered neverAccepted',
    ]);
  });
});

describe('RISC-V', () => {
  test('an instruction is an edge with valid high', async () => {
    const changes = cycles('clk', [
      { valid: 1, pc: 0x100, insn: 0xfe010113 },
      { valid: 0 },
      { valid: 1, pc: 0x104, insn: 0xdeadbff5 },
      { insn: 0 },
      { insn: 'x' },
      { pc: 'x', insn: 0xbff5 },
    ]);
    expect(await decoded('riscv', changes)).toEqual([
      '10-10 addi sp,sp,-32 ok',
      '30-30 c.j 0x100 ok',
      '40-40 illegal error illegal',
      '50-50 x ok',
      '60-60 c.j .-4 ok',
    ]);
  });

  test.each([
    [0x6108, 'c.flw fa0,0(a0)', 'c.ld a0,0(a0)'],
    [0x02051513, 'illegal', 'slli a0,a0,0x20'],
    [0xffdff06f, 'jal zero,0xfffffffc', 'jal zero,0xfffffffffffffffc'],
    [0x0eb5352f, 'illegal', 'amoswap.d.aqrl a0,a1,(a0)'],
    [0x34202573, 'csrrs a0,mcause,zero', 'csrrs a0,mcause,zero'],
    [0x00b51553, 'fadd.s fa0,fa0,fa1,rtz', 'fadd.s fa0,fa0,fa1,rtz'],
    [0x00b55553, 'illegal', 'illegal'],
  ])('%i is %s in RV32 and %s in RV64', async (insn, ...texts) => {
    const textIn = async (xlen: number) => (await transactionsOf('riscv', cycles('clk', [{ insn }]), { xlen })).text(0);
    expect([await textIn(32), await textIn(64)]).toEqual(texts);
  });

  test('a clock that rises from x has no edge, and an uneven one keeps its times', async () => {
    const levels = ['x', 1, 0, 1, 0, 1, 'l', 'h'];
    const changes = [0, 1, 2, 3, 4, 5, 6, 19].map((time, at): [number, object] => [time, { clk: levels[at], insn: 1 }]);
    const rows = await transactionsOf('riscv', changes);
    expect([rows.count, rows.start(0), rows.start(1), rows.start(2)]).toEqual([3, 3n, 5n, 19n]);
  });
});
