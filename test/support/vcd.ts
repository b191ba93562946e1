/** A VCD with one scope, `top`. `variables` are declarations such as `wire 8 d data`. */
export function vcdOf(variables: string[], body: string, timescale = '1ns') {
  const declarations = variables.map((variable) => `$var ${variable} $end\n`).join('');
  return `$timescale ${timescale} $end\n$scope module top $end\n${declarations}$upscope $end\n$enddefinitions $end\n${body}\n`;
}

/** `top.count` equals the time, and `top.clk` its lowest bit. A million ticks take 34 MB. */
export function tickingVcd(ticks: number) {
  const body = Array.from({ length: ticks }, (_, time) => `#${time}\n${time % 2}c\nb${time.toString(2)} n`);
  return vcdOf(['wire 1 c clk', 'reg 32 n count'], body.join('\n'));
}
