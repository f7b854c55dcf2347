import { Platform } from 'react-native';
import { z } from 'zod';

const launchOptionsSchema = z.object({
  shop: z.enum(['sample', 'fresh']).optional(),
  currency: z.string().length(3).optional(),
  appearance: z.enum(['dark', 'light', 'system']).optional(),
  saleCount: z.coerce.number().int().min(0).optional(),
  productCount: z.coerce.number().int().min(0).optional(),
  /** The clock's starting time, in ISO 8601. */
  time: z.coerce.date().optional(),
  panel: z.literal('hidden').optional(),
});

export type LaunchOptions = z.infer<typeof launchOptionsSchema>;

/** Reads the browser's URL parameters and removes all but `panel`, so a reload keeps the data. */
export function consumeLaunchOptions(): LaunchOptions {
  if (Platform.OS !== 'web') return {};
  const parameters = new URLSearchParams(window.location.search);
  const options = launchOptionsSchema.parse(Object.fromEntries(parameters));
  window.history.replaceState(null, '', options.panel ? '/?panel=hidden' : '/');
  return options;
}
