import { desc, eq, inArray, type SQL } from 'drizzle-orm';

import type { Procedure } from '@/lib/api/generated';

import type { Database, SqlExecutor } from './database';
import { listPhotos, type StoredPhoto } from './photos';
import { groupRows } from './rows';
import { photos, procedures, queueItems, type SyncState } from './schema';

export interface StoredProcedure extends Omit<Procedure, 'serverAt' | 'photos'> {
  /** Null until the server has the procedure. */
  serverAt: string | null;
  syncState: SyncState;
  photos: StoredPhoto[];
}

/** Lists the procedures that match `condition`, newest first. */
export async function listProcedures(db: SqlExecutor, condition: SQL): Promise<StoredProcedure[]> {
  const rows = await db
    .select({ procedure: procedures, syncState: queueItems.syncState })
    .from(procedures)
    .leftJoin(queueItems, eq(queueItems.id, procedures.id))
    .where(condition)
    .orderBy(desc(procedures.createdAt));

  const procedureIds = db.select({ id: procedures.id }).from(procedures).where(condition);
  const photoRows = await listPhotos(db, inArray(photos.procedureId, procedureIds));
  const photosByProcedure = groupRows(photoRows, ({ procedureId }) => procedureId);

  return rows.map(({ procedure, syncState }) => ({
    ...procedure,
    syncState: syncState ?? 'synced',
    photos: photosByProcedure.get(procedure.id) ?? [],
  }));
}

export async function getProcedure(
  database: Database,
  procedureId: string,
): Promise<StoredProcedure | null> {
  const [procedure] = await database.read((db) =>
    listProcedures(db, eq(procedures.id, procedureId)),
  );

  return procedure ?? null;
}
