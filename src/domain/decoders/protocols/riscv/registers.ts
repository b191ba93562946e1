import { once } from 'es-toolkit/function';
import { range } from 'es-toolkit/math';

/** Spells out a list such as `ra t0-2 pmp3-4h`. */
function names(list: string): string[] {
  return list.split(' ').flatMap((item) => {
    const [, stem, first, last, ending] = /^(\D+)(\d+)-(\d+)(\D*)$/.exec(item) ?? [];
    return stem ? range(Number(first), Number(last) + 1).map((number) => `${stem}${number}${ending}`) : item;
  });
}

export const integerRegisters = names('zero ra sp gp tp t0-2 s0-1 a0-7 s2-11 t3-6');

export const floatRegisters = names('ft0-7 fs0-1 fa0-7 fs2-11 ft8-11');

/** Runs of neighbouring control and status registers, by the number of the first. */
const csrRuns = {
  0x001: 'fflags frm fcsr',
  0x008: 'vstart vxsat vxrm',
  0x00f: 'vcsr',
  0x015: 'seed',
  0x100: 'sstatus',
  0x104: 'sie stvec scounteren',
  0x10a: 'senvcfg',
  0x10c: 'sstateen0-3',
  0x140: 'sscratch sepc scause stval sip',
  0x14d: 'stimecmp',
  0x15d: 'stimecmph',
  0x180: 'satp',
  0x200: 'vsstatus',
  0x204: 'vsie vstvec',
  0x240: 'vsscratch vsepc vscause vstval vsip',
  0x24d: 'vstimecmp',
  0x25d: 'vstimecmph',
  0x280: 'vsatp',
  0x300: 'mstatus misa medeleg mideleg mie mtvec mcounteren',
  0x30a: 'menvcfg',
  0x30c: 'mstateen0-3 mstatush',
  0x31a: 'menvcfgh',
  0x31c: 'mstateen0-3h mcountinhibit',
  0x323: 'mhpmevent3-31 mscratch mepc mcause mtval mip',
  0x34a: 'mtinst mtval2',
  0x3a0: 'pmpcfg0-15 pmpaddr0-63',
  0x5a8: 'scontext',
  0x600: 'hstatus',
  0x602: 'hedeleg hideleg hie htimedelta hcounteren hgeie',
  0x60a: 'henvcfg',
  0x60c: 'hstateen0-3',
  0x615: 'htimedeltah',
  0x61a: 'henvcfgh',
  0x61c: 'hstateen0-3h',
  0x643: 'htval hip hvip',
  0x64a: 'htinst',
  0x680: 'hgatp',
  0x6a8: 'hcontext',
  0x723: 'mhpmevent3-31h',
  0x747: 'mseccfg',
  0x757: 'mseccfgh',
  0x7a0: 'tselect tdata1-3 tinfo tcontrol',
  0x7a8: 'mcontext',
  0x7aa: 'mscontext',
  0x7b0: 'dcsr dpc dscratch0-1',
  0xb00: 'mcycle',
  0xb02: 'minstret mhpmcounter3-31',
  0xb80: 'mcycleh',
  0xb82: 'minstreth mhpmcounter3-31h',
  0xc00: 'cycle time instret hpmcounter3-31 vl vtype vlenb',
  0xc80: 'cycleh timeh instreth hpmcounter3-31h',
  0xda0: 'scountovf',
  0xe12: 'hgeip',
  0xf11: 'mvendorid marchid mimpid mhartid mconfigptr',
};

const csrNames = once(() => {
  const runs = Object.entries(csrRuns);
  return new Map(runs.flatMap(([first, run]) => names(run).map((name, index) => [Number(first) + index, name])));
});

export function csrName(number: number): string {
  return csrNames().get(number) ?? `0x${number.toString(16)}`;
}
