import * as z from 'zod';

import { baseFormats } from '../domain/session/model';
import type { App } from './app';
import type { Storage } from './storage/storage';

export const languages = ['en', 'zh', 'ja', 'ko'] as const;
export type Language = (typeof languages)[number];

export const themeNames = ['dark', 'light'] as const;
export type ThemeName = (typeof themeNames)[number];

const settingsSchema = z.object({
  theme: z.enum(themeNames).default('dark'),
  /** Without one, the device's language is used. */
  language: z.enum(languages).nullable().default(null),
  defaultFormat: z.enum(baseFormats).default('hex'),
  /** Of the name column, in pixels. Without one, it follows the window. */
  nameWidth: z.number().nullable().default(null),
});
export type Settings = z.infer<typeof settingsSchema>;

export async function loadSettings(storage: Storage): Promise<Settings> {
  const rows = await storage.settings.all();
  return settingsSchema.parse(Object.fromEntries(rows.map(({ id, value }) => [id, value])));
}

export async function changeSettings({ storage, settings }: App, changes: Partial<Settings>): Promise<void> {
  await storage.transaction(async (tables) => {
    for (const [id, value] of Object.entries(changes)) {
      await (value === null ? tables.settings.remove(id) : tables.settings.put({ id, value }));
    }
  });
  settings.setState(changes);
}
