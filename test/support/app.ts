// The app without its screens, on the real engine and real SQLite.
import { resolve } from 'node:path';
import { onTestFinished } from 'vitest';

import { startApp } from '../../src/state/app';
import { viewerContext } from '../../src/state/commands/command';
import { receiveFiles } from '../../src/state/library/receiveFiles';
import { closeWorkspace } from '../../src/state/workspace/open';
import { addVariables } from '../../src/state/workspace/signals';
import { createTranslator } from '../../src/ui/languages';
import { inksOf } from '../../src/ui/theme/palette';
import { themes } from '../../src/ui/theme/themes';
import { tempFile, testEngine } from './engine';
import { memorySql } from './sql';

export async function testServices() {
  const engine = testEngine();
  return {
    ...engine,
    sampleFile: async (run) => engine.incomingFile(resolve(`sample/${run}.fst`)),
    sql: await memorySql(),
    pickFiles: async () => [],
    onIncomingFiles: () => () => {},
    locale: { language: 'en', region: 'US' },
    copyText: async () => {},
    keepAwake: () => () => {},
  };
}

/** Starting twice on the same services is a restart. */
export async function startTestApp(given = {}) {
  /** Every file that was sent out, with its `name`, `mimeType` and `bytes`. */
  const shared = [];
  const shareFile = async ({ path, ...file }) =>
    void shared.push({ ...file, bytes: await services.sandbox.read(path) });
  const services = { ...(await testServices()), ...given, shareFile };
  /** Every sheet that was asked for, in order. */
  const shown = [];
  /** What the user says on a sheet, by its name. A sheet with no entry is dismissed. */
  const answers = {};
  const screens = {
    async show(name, params) {
      shown.push({ name, ...params });
      return answers[name]?.(params);
    },
    hasRoomForPanes: () => false,
    inks: (theme) => inksOf(themes[theme]),
    showViewer() {},
    showLibrary() {},
    showSettings() {},
  };
  const app = await startApp(services, screens, createTranslator('en'));
  onTestFinished(() => closeWorkspace(app));

  const viewer = () => viewerContext(app, app.workspace.getState());
  const incoming = (name, content) => services.incomingFile(tempFile(content, name));
  return {
    app,
    services,
    shown,
    shared,
    answers,
    viewer,
    incoming,
    /** Takes contents by file name. */
    receive: (files) =>
      receiveFiles(
        app,
        Object.entries(files).map(([name, content]) => incoming(name, content)),
      ),
    addSignals: async (...names) => addVariables(viewer(), await viewer().trace.hierarchy.resolveJoined(names)),
  };
}
