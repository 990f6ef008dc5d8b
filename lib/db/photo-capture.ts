import { eq } from 'drizzle-orm';

import type { CapturedImage, DeviceServices } from '@/lib/device/services';

import type { Database } from './database';
import { getCapturingDraft, type Draft } from './drafts';
import type { PhotoStorage } from './photo-files';
import { addPhoto, type NewPhoto } from './photos';
import { drafts } from './schema';

type CaptureServices = Pick<DeviceServices, 'camera' | 'random'>;

export type CaptureDetails = Pick<NewPhoto, 'tag' | 'point'>;

async function setPendingPhotoTag(
  database: Database,
  draftId: string,
  pendingPhotoTag: Draft['pendingPhotoTag'],
): Promise<void> {
  await database.write((db) =>
    db.update(drafts).set({ pendingPhotoTag }).where(eq(drafts.id, draftId)),
  );
}

/** Resolves to whether `getImage` returned an image. */
async function completeCapture(
  storage: PhotoStorage,
  photo: Omit<NewPhoto, 'image'>,
  getImage: () => Promise<CapturedImage | null>,
): Promise<boolean> {
  try {
    const image = await getImage();

    if (image) {
      await addPhoto(storage, { ...photo, image });
    }

    return image !== null;
  } finally {
    await setPendingPhotoTag(storage.database, photo.procedureId, null);
  }
}

/** Marks the draft first, because Android can end the app while the camera is open. */
export async function capturePhoto(
  storage: PhotoStorage,
  { camera, random }: CaptureServices,
  draftId: string,
  details: CaptureDetails,
): Promise<void> {
  const photo = { ...details, id: random.createUuid(), procedureId: draftId };

  await setPendingPhotoTag(storage.database, draftId, details.tag);
  await completeCapture(storage, photo, () => camera.captureImage());
}

/** Adds the image of an interrupted capture to its draft. Resolves to that draft's visit id. */
export async function recoverPendingPhoto(
  storage: PhotoStorage,
  { camera, random }: CaptureServices,
): Promise<string | null> {
  const draft = await getCapturingDraft(storage.database);

  if (!draft?.pendingPhotoTag) {
    return null;
  }

  const photo = {
    id: random.createUuid(),
    procedureId: draft.id,
    tag: draft.pendingPhotoTag,
    point: null,
  };
  const isRecovered = await completeCapture(storage, photo, () => camera.recoverPendingImage());

  return isRecovered ? draft.visitId : null;
}
