/** The messages between the Dashboards screen (the host) and the page in its WebView. */
import { z } from 'zod';
import { parseView } from './viewSchema';

const viewSchema = z.unknown().transform(parseView);

const hostStateSchema = z.object({
  view: viewSchema,
  colorScheme: z.enum(['light', 'dark']),
  /** The device's text size, which a WebView does not follow by itself on iOS. */
  fontScale: z.number().positive(),
  language: z.enum(['en', 'es']),
  /** Changes when the server reports new data, which makes the page request its report again. */
  dataVersion: z.number(),
});

const pageMessageSchema = z.discriminatedUnion('type', [
  /** The page has its token and waits for the host's state. */
  z.object({ type: z.literal('ready') }),
  /** The code or the token was refused, so the page needs a new embed URL. */
  z.object({ type: z.literal('expired') }),
  /** The user touched, scrolled or typed, which restarts the idle timeout. */
  z.object({ type: z.literal('input') }),
  z.object({ type: z.literal('changeView'), view: viewSchema }),
  z.object({ type: z.literal('openAccount'), accountId: z.guid() }),
  z.object({ type: z.literal('openObjective'), objectiveId: z.guid() }),
]);

export type HostState = z.infer<typeof hostStateSchema>;
export type PageMessage = z.infer<typeof pageMessageSchema>;

function parseMessage<Message>(schema: z.ZodType<Message>, text: string): Message | null {
  try {
    return schema.parse(JSON.parse(text));
  } catch {
    return null;
  }
}

/** Returns null if `text` is not a host state. */
export function parseHostState(text: string): HostState | null {
  return parseMessage(hostStateSchema, text);
}

/** Returns null if `text` is not a page message. */
export function parsePageMessage(text: string): PageMessage | null {
  return parseMessage(pageMessageSchema, text);
}
