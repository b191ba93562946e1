import { expect, test } from 'vitest';

import { askAboutUsage } from '../../src/state/usage/consent';
import { closeWorkspace } from '../../src/state/workspace/open';
import { startTestApp } from '../support/app';
import { counterVcd } from '../support/counter';

test.each([
  ...['en-US', 'en-AU', 'hi-IN', 'he-IL'].map((tag) => [tag, true]),
  ...'GB IE NO CH CN KR JP BR CA RE 150 ZZ'.split(' ').map((region) => [`en-${region}`, false]),
  ...['en', 'zh-TW', 'ja-US', 'ko-US', 'es-MX', 'nb-US'].map((tag) => [tag, false]),
])('in %s the switch starts as %s, and dismissing the prompt is a no', async (tag, preset) => {
  const [language, region = null] = tag.split('-');
  const { app, shown } = await startTestApp({ locale: { language, region } });
  await askAboutUsage(app);
  expect(shown).toEqual([{ name: 'usagePrompt', preset }]);
  expect(app.settings.getState()).toMatchObject({ usageStats: false, installId: null, promptShown: true });
});

test('a yes makes an ID, and is not asked for again', async () => {
  const { app, answers, services } = await startTestApp();
  answers.usagePrompt = () => true;
  await askAboutUsage(app);
  const restarted = await startTestApp(services);
  await askAboutUsage(restarted.app);
  expect(restarted.shown).toEqual([]);
  expect(restarted.app.settings.getState()).toMatchObject({ usageStats: true, installId: expect.any(String) });
});

test('the prompt waits until an open trace is closed', async () => {
  const { app, receive, shown } = await startTestApp();
  await receive({ 'run.vcd': counterVcd() });
  const asking = askAboutUsage(app);
  await receive({ 'next.vcd': `${counterVcd()}#300\n` });
  expect(shown).toEqual([]);
  await closeWorkspace(app);
  await asking;
  expect(shown).toMatchObject([{ name: 'usagePrompt' }]);
});
