import { z } from 'zod';

export const PANEL_PATH = '/panel-api';

export const postDraftSchema = z.object({ title: z.string().trim().min(1, 'Enter a title.'), body: z.string() });

export type PostDraft = z.infer<typeof postDraftSchema>;
export type PanelPost = PostDraft & { id: number };
export type PanelBoard = { id: string; name: string; listPath: string };
export type MinVersion = { version: string };
export type MorningJobResult = { alertCount: number };
