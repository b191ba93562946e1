import * as z from 'zod';

import { baseFormats } from '../domain/session/model';
import type { App } from './app';
import type { Storage, Tables } from './storage/storage';

export const languages = ['en', 'zh', 'ja', 'ko'] as const;
export type Language = (typeof languages)[number];

export const themeNames = ['dark', 'light', 'solarized', 'highContrast', 'oscilloscope', 'oled'] as const;
export type ThemeName = (typeof themeNames)[number];

/** A setting that is absent, or has a value unknown here, takes its default. */
const settingsSchema = z.object({
  theme: z.enum(themeNames).catch('dark'),
  /** Without one, the device's language is used. */
  language: z.enum(languages).nullable().catch(null),
  defaultFormat: z.enum(baseFormats).catch('hex'),
  /** Of the name column, in pixels. Without one, it follows the window. */
  nameWidth: z.number().nullable().catch(null),
  usageStats: z.boolean().catch(false),
  /** There is one only while usage statistics are on. */
  installId: z.string().nullable().catch(null),
  promptShown: z.boolean().catch(false),
});
export type Settings = z.infer<typeof settingsSchema>;

export async function loadSettings(storage: Storage): Promise<Settings> {
  const rows = await storage.settings.all();
  return settingsSchema.parse(Object.fromEntries(rows.map(({ id, value }) => [id, value])));
}

/** What `alongside` writes is stored with the changes, or neither is. */
export async function changeSettings(
  { storage, settings }: App,
  changes: Partial<Settings>,
  alongside?: (tables: Tables) => Promise<void>,
): Promise<void> {
  await storage.transaction(async (tables) => {
    for (const [id, value] of Object.entries(changes)) {
      await (value === null ? tables.settings.remove(id) : tables.settings.put({ id, value }));
    }
    await alongside?.(tables);
  });
  settings.setState(changes);
}
