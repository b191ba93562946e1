// Nothing tells when a download has begun, and Safari first asks the user.
const linkLifeMs = 60_000;

export function download(blob: Blob, name: string): void {
  const href = URL.createObjectURL(blob);
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), linkLifeMs);
}
