import { z } from 'zod';
import * as cell from './cells';

type Columns = Record<string, cell.Cell<unknown>>;

export type TableDefinition<Shape extends Columns = Columns> = {
  rowSchema: z.ZodObject<Shape>;
  /** Column sets whose values no two rows may share. A key with an empty cell is not compared. */
  uniqueKeys: string[][];
};

export function defineTable<Shape extends Columns>(
  columns: Shape,
  ...uniqueKeys: (keyof NoInfer<Shape> & string)[][]
): TableDefinition<Shape> {
  return { rowSchema: z.object(columns), uniqueKeys };
}

/** `date` is empty where the source is undated. */
export const PROVENANCE_COLUMNS = { source: cell.slug, date: cell.optional(cell.partialDate) };
export const POSITION_COLUMNS = { lat: cell.latitude, lon: cell.longitude };
