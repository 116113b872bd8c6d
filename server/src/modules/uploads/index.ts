import { endpoints } from '@carnation/contract';
import type { ServerModule } from '../../core/serverModule';
import { defineRoute } from '../../http/route';
import { deleteAbandonedUploadsJob, deletePhotoFilesJob } from './cleanup';
import { createMediaRouter } from './mediaRouter';
import { createUpload } from './service';

export const uploadsModule: ServerModule = {
  routes: [defineRoute(endpoints.createUpload, createUpload)],
  jobs: [deleteAbandonedUploadsJob, deletePhotoFilesJob],
  createRouter: createMediaRouter,
};
