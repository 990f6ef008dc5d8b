import {
  Body,
  Controller,
  Get,
  Param,
  ParseFilePipe,
  Post,
  Query,
  StreamableFile,
  UploadedFile,
  UseInterceptors,
} from '@nestjs/common';
import { FileInterceptor } from '@nestjs/platform-express';
import { ApiConsumes, ApiCreatedResponse, ApiOkResponse } from '@nestjs/swagger';
import { CurrentCaller, Roles } from '../auth/access.decorators.js';
import type { Caller } from '../auth/caller.js';
import { uuidSchema } from '../common/field.schemas.js';
import { ApiErrors } from '../errors/api-errors.decorator.js';
import {
  type PhotoQuery,
  photoQuerySchema,
  type PhotoReceipt,
  photoReceiptSchema,
  type PhotoRequest,
  photoRequestSchema,
} from './photos.schemas.js';
import { PhotosService } from './photos.service.js';

const UPLOAD_LIMITS = { fileSize: 5 * 1024 * 1024, files: 1, fields: 20, fieldSize: 1024 };

@Controller()
export class PhotosController {
  constructor(private readonly photos: PhotosService) {}

  @Post('procedures/:id/photos')
  @Roles('collector')
  @UseInterceptors(FileInterceptor('file', { limits: UPLOAD_LIMITS }))
  @ApiConsumes('multipart/form-data')
  @ApiCreatedResponse({ standardSchema: photoReceiptSchema })
  @ApiErrors(
    'validation_failed',
    'invalid_photo',
    'procedure_not_found',
    'id_conflict',
    'photo_limit_reached',
    'photo_too_large',
  )
  uploadPhoto(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: uuidSchema }) procedureId: string,
    @Body({ schema: photoRequestSchema }) request: PhotoRequest,
    @UploadedFile(new ParseFilePipe()) file: Express.Multer.File,
  ): Promise<PhotoReceipt> {
    return this.photos.addPhoto(caller.id, procedureId, request, file.buffer);
  }

  @Get('photos/:id')
  @Roles('collector', 'supervisor')
  @ApiOkResponse({ content: { 'image/jpeg': { schema: { type: 'string', format: 'binary' } } } })
  @ApiErrors('validation_failed', 'photo_not_found')
  async getPhoto(
    @CurrentCaller() caller: Caller,
    @Param('id', { schema: uuidSchema }) photoId: string,
    @Query({ schema: photoQuerySchema }) query: PhotoQuery,
  ): Promise<StreamableFile> {
    const jpeg = await this.photos.getPhoto(caller, photoId, query.size);

    return new StreamableFile(jpeg, { type: 'image/jpeg' });
  }
}
