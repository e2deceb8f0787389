import { respondWithFile } from '../http/respondWithFile.js';
import { downloadFileRoute, fileSchema, uploadFileRoute } from './routes.js';
import { readFile, storeFile } from './storedFiles.js';

function getFileSelector(context) {
  return { accountId: context.get('session').accountId, fileId: context.req.valid('param').fileId };
}

/**
 * @param {import('@hono/zod-openapi').OpenAPIHono} app
 * @param {import('../createServices.js').Services} services
 */
export function registerFileHandlers(app, services) {
  app.openapi(uploadFileRoute, async (context) => {
    const bytes = Buffer.from(await context.req.arrayBuffer());
    const file = await storeFile(services, { ...getFileSelector(context), bytes });
    return context.json(fileSchema.parse(file));
  });

  app.openapi(downloadFileRoute, async (context) => {
    return respondWithFile(context, await readFile(services, getFileSelector(context)));
  });
}
