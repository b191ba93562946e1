// Simulators' own formats. None is documented, so only a file's name can suggest one.

export interface ClosedFormat {
  format: string;
  /** The program that turns it into VCD, and what that comes with. */
  converter: string;
  product: string;
}

const closedFormats: ClosedFormat[] = [
  { format: 'FSDB', converter: 'fsdb2vcd', product: 'Verdi' },
  { format: 'WLF', converter: 'wlf2vcd', product: 'Questa/ModelSim' },
  { format: 'VPD', converter: 'vpd2vcd', product: 'VCS' },
];

/** Looks at every extension, since the last can be a wrapper's. */
export function closedFormatOf(fileName: string): ClosedFormat | undefined {
  const extensions = fileName.toUpperCase().split('.').slice(1);
  return closedFormats.find(({ format }) => extensions.includes(format));
}
