import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { PAGE_OPERATIONS } from '../src/pages/page-routes';
import { API_ROUTES } from '../src/routes/api-routes';
import { createOpenApiDocument } from '../src/routes/openapi-document';

const outputPath = path.join(__dirname, '../openapi.json');
const document = createOpenApiDocument([...API_ROUTES, ...PAGE_OPERATIONS]);
writeFileSync(outputPath, `${JSON.stringify(document, null, 2)}\n`);
