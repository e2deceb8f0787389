import { writeFile } from 'node:fs/promises';
import { createApp } from '../src/createApp.js';

// Registering routes calls no service, so the document needs neither a database nor secrets.
const app = createApp({});
const document = app.getOpenAPI31Document({ openapi: '3.1.0', info: { title: 'Sorotta API', version: '1.0.0' } });

await writeFile(new URL('../openapi.json', import.meta.url), `${JSON.stringify(document, null, 2)}\n`);
