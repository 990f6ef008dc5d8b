import { Module } from '@nestjs/common';
import { PhotoStorageService } from './photo-storage.service.js';
import { PhotosController } from './photos.controller.js';
import { PhotosService } from './photos.service.js';

@Module({
  controllers: [PhotosController],
  providers: [PhotosService, PhotoStorageService],
})
export class PhotosModule {}
