import { sharePicture, shareWaveform } from '../share/send';
import { hasRows, viewerCommand } from './command';

export const shareAnnotated = viewerCommand({
  title: 'share.titles.waveform',
  icon: 'share2',
  run: (viewer) => shareWaveform(viewer, 'waveform'),
});

export const shareAsWebPage = viewerCommand({
  title: 'share.titles.report',
  icon: 'globe',
  run: (viewer) => shareWaveform(viewer, 'report'),
});

export const shareAsPicture = viewerCommand({
  title: 'share.titles.picture',
  icon: 'image',
  enabled: hasRows,
  run: sharePicture,
});
