import { randomUUID } from 'node:crypto';

import { SAMPLE_IMAGE } from '@/dev/fakes/camera';
import { DEFAULT_SETTINGS } from '@/dev/fakes/device';
import type { Offer } from '@/lib/api/generated';
import type { UserSession } from '@/lib/auth/user-session';
import { saveDraft } from '@/lib/db/drafts';
import { saveLocation, type NewLocation } from '@/lib/db/locations';
import { addPhoto } from '@/lib/db/photos';
import { listQueueEntries, type QueueEntry } from '@/lib/db/queue-view';
import { saveProcedure } from '@/lib/db/save-procedure';
import type { SyncState } from '@/lib/db/schema';
import type { LocationFix } from '@/lib/device/services';
import { EMPTY_PROCEDURE_FORM, type ProcedureFields } from '@/lib/domain/procedure-form';

type Storage = Pick<UserSession, 'user' | 'company' | 'database' | 'photoFiles'>;

/** The visit that the functions below use by default. */
export const VISIT_ID = randomUUID();

export function buildFix(overrides: Partial<LocationFix> = {}): LocationFix {
  return {
    ...DEFAULT_SETTINGS.position,
    accuracyM: 8,
    timestampMs: Date.now(),
    isMocked: false,
    ...overrides,
  };
}

export async function recordPhoto(storage: Storage, procedureId: string): Promise<string> {
  const id = randomUUID();
  await addPhoto(storage, { id, procedureId, tag: 'facade', image: SAMPLE_IMAGE, point: null });

  return id;
}

export async function recordDraft(
  storage: Storage,
  { visitId = VISIT_ID, photoCount = 0 }: { visitId?: string; photoCount?: number } = {},
): Promise<string> {
  const id = randomUUID();
  await saveDraft(storage.database, { id, visitId, form: EMPTY_PROCEDURE_FORM });

  for (let index = 0; index < photoCount; index += 1) {
    await recordPhoto(storage, id);
  }

  return id;
}

interface ProcedureOptions extends Partial<ProcedureFields> {
  id?: string;
  visitId?: string;
  photoCount?: number;
  fix?: LocationFix | null;
  offer?: Offer;
}

/** Saves an `absent` procedure through a new draft, unless `id` is given. Resolves to its id. */
export async function recordProcedure(
  storage: Storage,
  options: ProcedureOptions = {},
): Promise<string> {
  const { id, visitId = VISIT_ID, photoCount, fix = buildFix(), offer, ...fields } = options;
  const procedureId = id ?? (await recordDraft(storage, { visitId, photoCount }));

  await saveProcedure(storage, {
    id: procedureId,
    visitId,
    createdAtMs: Date.now(),
    fields: {
      outcome: 'absent',
      contactPerson: null,
      notes: '',
      promiseCents: null,
      promiseDate: null,
      ...fields,
    },
    fix,
    offer,
  });

  return procedureId;
}

export async function recordLocation(
  { database }: Storage,
  overrides: Partial<NewLocation> = {},
): Promise<string> {
  const location = {
    id: randomUUID(),
    visitId: VISIT_ID,
    guaranteeId: null,
    fix: buildFix(),
    ...overrides,
  };
  await saveLocation(database, location);

  return location.id;
}

export function listQueue({ database }: Storage): Promise<QueueEntry[]> {
  return listQueueEntries(database, new Date(0).toISOString());
}

export async function listSyncStates(storage: Storage): Promise<SyncState[]> {
  return (await listQueue(storage)).map(({ syncState }) => syncState);
}
