import type { CatalogueEntry } from '../catalogue/catalogueSchema';
import type { Engine } from './engine';
import { k2webEngine } from './k2web/k2webEngine';

export const createEngine = (entry: CatalogueEntry): Engine => k2webEngine(entry.sourceUrl);
