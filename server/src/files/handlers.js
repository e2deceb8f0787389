import { respondWithStoredFile } from './respondWithStoredFile.js';
import { downloadFileRoute, fileSchema, uploadFileRoute } from './routes.js';
import { storeFile } from './storedFiles.js';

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

  app.openapi(downloadFileRoute, (context) => respondWithStoredFile(services, context, getFileSelector(context)));
}
