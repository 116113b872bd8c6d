import type { RequestHandler } from 'express';

export const serveBasemap: RequestHandler;
