import { hash } from 'node:crypto';

import { createDatabaseIfMissing } from './devDatabase';
import { openDevNotes } from './devNotes';

/** An undefined `boardsFile` selects the sample campus. */
type CatalogueChoice = { boardsFile?: string };

/**
 * Returns the URL of the database for one catalogue. Catalogues can share board ids, so their posts must not share a
 * database: `baseUrl` belongs to the first catalogue run against it, and every other gets a suffixed sibling.
 */
export const selectCatalogueDatabase = async (baseUrl: string, choice: CatalogueChoice): Promise<string> => {
  const notes = await openDevNotes(baseUrl);
  const [firstChoice = choice] = await notes.read<CatalogueChoice>('firstCatalogue');
  await notes.write('firstCatalogue', '', firstChoice);
  await notes.write('lastCatalogue', '', choice);
  if (choice.boardsFile === firstChoice.boardsFile) return baseUrl;

  const siblingUrl = new URL(baseUrl);
  siblingUrl.pathname += choice.boardsFile ? `_${hash('sha256', choice.boardsFile).slice(0, 8)}` : '_sample';
  await createDatabaseIfMissing(siblingUrl.href);
  return siblingUrl.href;
};

export const readLastCatalogue = async (baseUrl: string): Promise<CatalogueChoice> => {
  const notes = await openDevNotes(baseUrl);
  const [lastChoice = {}] = await notes.read<CatalogueChoice>('lastCatalogue');
  return lastChoice;
};
