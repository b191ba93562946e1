import { listFindings } from '../findings/scans';
import { viewerCommand } from './command';

export const findings = viewerCommand({
  title: 'findings.title',
  icon: 'stethoscope',
  shortcuts: ['i'],
  run: listFindings,
});

export const pasteLogLine = viewerCommand({
  title: 'findings.paste',
  icon: 'clipboardPaste',
  run: ({ app }) => app.screens.show('goToTime', {}),
});
