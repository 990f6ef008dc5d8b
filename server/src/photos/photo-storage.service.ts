import { access, constants, mkdir, open, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { Inject, Injectable, type OnModuleInit } from '@nestjs/common';
import type { Config } from '../config/config.js';
import { CONFIG } from '../config/config.module.js';
import { StartupError } from '../config/startup-error.js';
import type { PhotoSize } from './photos.schemas.js';

const DIRECTORY_OPTIONS = { recursive: true, mode: 0o700 };
const FILE_OPTIONS = { flush: true, mode: 0o600 };

@Injectable()
export class PhotoStorageService implements OnModuleInit {
  private readonly rootDirectory: string;

  constructor(@Inject(CONFIG) config: Config) {
    this.rootDirectory = config.PHOTO_DIRECTORY;
  }

  async onModuleInit(): Promise<void> {
    try {
      await mkdir(this.rootDirectory, DIRECTORY_OPTIONS);
      await access(this.rootDirectory, constants.W_OK);
    } catch (error) {
      throw new StartupError(`PHOTO_DIRECTORY must be a writable directory. ${String(error)}`);
    }
  }

  /** Resolves once the files and their directory entries would survive a power failure. */
  async writePhoto(photoId: string, images: Record<PhotoSize, Buffer>): Promise<void> {
    const directory = this.getDirectory(photoId);
    await mkdir(directory, DIRECTORY_OPTIONS);

    await Promise.all([
      writeFile(this.getPath(photoId, 'original'), images.original, FILE_OPTIONS),
      writeFile(this.getPath(photoId, 'thumbnail'), images.thumbnail, FILE_OPTIONS),
    ]);
    await Promise.all([syncDirectory(directory), syncDirectory(this.rootDirectory)]);
  }

  readPhoto(photoId: string, size: PhotoSize): Promise<Buffer> {
    return readFile(this.getPath(photoId, size));
  }

  /** Spreads the files over 256 subdirectories. */
  private getDirectory(photoId: string): string {
    return join(this.rootDirectory, photoId.slice(0, 2));
  }

  private getPath(photoId: string, size: PhotoSize): string {
    return join(this.getDirectory(photoId), `${photoId}.${size}.jpg`);
  }
}

async function syncDirectory(directory: string): Promise<void> {
  // Windows has no fsync for directories.
  if (process.platform === 'win32') {
    return;
  }

  const handle = await open(directory);
  try {
    await handle.sync();
  } finally {
    await handle.close();
  }
}
