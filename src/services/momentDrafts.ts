import type { MomentDraft } from '../types/momentDraft';
import type { Dependencies } from './dependencies';

// Storage holds one draft at most: that of the open moment form, or of the form that was open when the app was killed.
const DRAFT_KEY = 'momentDraft';

export async function readMomentDraft({ storage }: Dependencies): Promise<MomentDraft | undefined> {
  const json = await storage.getItem(DRAFT_KEY);
  return json === null ? undefined : JSON.parse(json);
}

export function writeMomentDraft({ storage }: Dependencies, draft: MomentDraft): Promise<void> {
  return storage.setItem(DRAFT_KEY, JSON.stringify(draft));
}

/** Leaves the draft's photo files in place. */
export function deleteMomentDraft({ storage }: Dependencies): Promise<void> {
  return storage.multiRemove([DRAFT_KEY]);
}
