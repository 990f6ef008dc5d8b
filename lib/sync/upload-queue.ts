import { convertRequestError, isAuthFailure, type ApiFailure } from '@/lib/api/api-error';
import {
  claimNextItem,
  recordUploadFailure,
  recordUploadSuccess,
  releaseUploadingItems,
  type QueueItem,
  type UploadReceipt,
} from '@/lib/db/queue';
import type { Upload } from '@/lib/db/schema';

import { checkConnection } from './connection';
import type { SyncContext } from './sync-context';

async function sendUpload(
  { api, photoFiles, signal }: SyncContext,
  upload: Upload,
): Promise<UploadReceipt> {
  switch (upload.kind) {
    case 'procedure':
      return { procedure: await api.createProcedure(upload.request, signal) };
    case 'location':
      await api.createLocation(upload.request, signal);
      return {};
    case 'photo': {
      const appendFile = (form: FormData, fieldName: string) =>
        photoFiles.appendFileToForm(form, fieldName, upload.fileName);

      return { photo: await api.uploadPhoto(upload.request, appendFile, signal) };
    }
  }
}

/** No retry can send a missing file, so its item fails at once and can be discarded. */
async function detectMissingFile(
  { photoFiles }: SyncContext,
  upload: Upload,
): Promise<ApiFailure | null> {
  if (upload.kind !== 'photo' || (await photoFiles.listFileNames()).includes(upload.fileName)) {
    return null;
  }

  return {
    kind: 'rejected',
    code: 'photo_file_missing',
    message: `File ${upload.fileName} does not exist`,
  };
}

/** Records the item's result, or rejects with an error that is no fault of the item. */
async function uploadItem(context: SyncContext, item: QueueItem): Promise<void> {
  const { database, status, signal } = context;
  let receipt: UploadReceipt;

  try {
    receipt = await sendUpload(context, item.upload);
  } catch (cause) {
    const error = convertRequestError(cause);

    if (signal.aborted || isAuthFailure(error) || !(await checkConnection(context))) {
      throw error;
    }

    return recordUploadFailure(
      database,
      item,
      (await detectMissingFile(context, item.upload)) ?? error,
    );
  }

  await recordUploadSuccess(database, item.id, receipt);
  await status.getState().recordSync();
}

/** Sends the due items one at a time. It selects each anew, so a new procedure precedes photos. */
export async function drainQueue(context: SyncContext): Promise<void> {
  const { database, status } = context;

  try {
    while (!status.getState().isPaused) {
      const item = await claimNextItem(database);

      if (!item) {
        return;
      }

      status.setState({ isUploading: true });
      await uploadItem(context, item);
    }
  } catch (error) {
    await releaseUploadingItems(database);
    throw error;
  } finally {
    status.setState({ isUploading: false });
  }
}
