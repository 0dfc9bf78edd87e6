import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { createOpenApiDocument } from '../src/routes/openapi-document';

const outputPath = path.join(__dirname, '../openapi.json');
writeFileSync(outputPath, `${JSON.stringify(createOpenApiDocument(), null, 2)}\n`);
