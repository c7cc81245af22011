import { join } from 'node:path';

import {
  announcementSchema,
  boardSchema,
  contract,
  HEARTBEAT_INTERVAL_MS,
  hintSchema,
  posterSchema,
  type RouteKey,
  routeKeys,
  topicSchema,
  userSchema,
} from '@kkachi/api';
import { format, resolveConfig } from 'prettier';
import { z } from 'zod';

export const API_REFERENCE_FILE = join(import.meta.dirname, '../../../docs/api.md');

const RECORDS = Object.entries<z.core.$ZodType>({
  Announcement: announcementSchema,
  Board: boardSchema,
  Hint: hintSchema,
  Poster: posterSchema,
  Topic: topicSchema,
  User: userSchema,
});

type Shape = z.core.JSONSchema.JSONSchema;

const toJsonSchema = (schema: z.core.$ZodType, io: 'input' | 'output'): Shape =>
  z.toJSONSchema(schema, {
    io,
    unrepresentable: 'any',
    override: ({ zodSchema, jsonSchema }) => {
      jsonSchema.title = RECORDS.find(([, record]) => record === zodSchema)?.[0];
    },
  });

const limitsOf = ({ maximum = Infinity, minimum, maxLength, maxItems, default: fallback }: Shape): string =>
  [
    maximum < Number.MAX_SAFE_INTEGER && `${minimum} to ${maximum}`,
    maxLength && `up to ${maxLength} characters`,
    maxItems && `up to ${maxItems} items`,
    fallback !== undefined && `default ${JSON.stringify(fallback)}`,
  ]
    .filter(Boolean)
    .join(', ');

/** Writes a shape as a TypeScript type, which Prettier then lays out. */
const typeOf = (shape: Shape): string => {
  if (shape.title) return shape.title;
  const choices = shape.anyOf ?? shape.oneOf;
  if (choices) return choices.map(typeOf).join(' | ');
  if (shape.enum || 'const' in shape)
    return (shape.enum ?? [shape.const]).map((value) => JSON.stringify(value)).join(' | ');
  if (shape.items) return `(${typeOf(shape.items as Shape)})[]`;
  if (!shape.properties) return shape.format === 'date-time' ? 'Instant' : [shape.type].flat().join(' | ');

  const fields = Object.entries(shape.properties as Record<string, Shape>).map(([name, field]) => {
    const required = shape.required?.includes(name) && field.default === undefined;
    const limits = limitsOf(field);
    return `${name}${required ? '' : '?'}: ${typeOf(field)};${limits && ` // ${limits}\n`}`;
  });
  return `{ ${fields.join(' ')} }`;
};

const codeBlock = (lines: string[]): string => (lines.length > 0 ? ['```ts', ...lines, '```'].join('\n') : '');

const describeRoute = (key: RouteKey): string => {
  const { summary, public: isPublic, params, query, body, reply } = contract[key];
  const types = Object.entries({ Path: params, Query: query, Body: body, Reply: reply }).flatMap(([name, schema]) =>
    schema ? `type ${name} = ${typeOf(toJsonSchema(schema, schema === body ? 'input' : 'output'))};` : [],
  );
  return [`### \`${key}\``, `${isPublic ? 'Public. ' : ''}${summary}`, codeBlock(types)].join('\n\n');
};

const page = (): string => `# API

Generated from the contract in \`packages/api\` by \`npm run docs -w @kkachi/server\`. Edit the contract, not this page.

Requests and replies are JSON. Every route but the public ones takes \`Authorization: Bearer TOKEN\`. PUT and DELETE can
be repeated safely. A route with no \`Reply\` answers 204. An \`Instant\` is an ISO 8601 time with its offset. In a
query, a list is separated by commas, and a blank parameter counts as absent.

\`\`\`sh
curl -H "Authorization: Bearer $(npm run -s dev:token -- returning)" \\
  'http://127.0.0.1:4000/announcements?topics=scholarship,event&limit=5'
\`\`\`

## Errors

An error is \`{ "error": { "code": "…", "message": "…" } }\`, and its message names the cause. Any route can give these:

| Status | Code | Meaning |
| - | - | - |
| 400 | \`invalid_request\` | A field, the JSON or the percent-encoding is wrong |
| 401 | \`unauthorized\` | The token is missing, expired or revoked |
| 404 | \`not_found\` | There is no such route, board or announcement |
| 413 | \`too_large\` | The body is over 128 KiB |
| 429 | \`rate_limited\` | Too many requests. Wait for \`Retry-After\` seconds |
| 431 | \`too_large\` | The URL and headers are over 16 KiB |
| 503 | \`unavailable\` | The database is away or the server is stopping. Try again |

## Routes

${routeKeys.map(describeRoute).join('\n\n')}

### \`GET /events\`

A stream of server-sent events. The data of each \`message\` is a \`Hint\`: \`posts\` for a followed board, or the name of
a part of the student's own data that changed. A \`heartbeat\` comes on opening and every ${HEARTBEAT_INTERVAL_MS / 1000} seconds. The server ends
the stream whenever it may have missed a hint, so ask \`GET /changes\` after each reconnection.

### \`GET /images/{id}\`, \`/images/{id}/thumbnail\`, \`/images/{id}/slices/{position}\`

Public. A poster's stored copy, thumbnail and slices. Take their addresses from a \`Poster\`.

## Records

An announcement is unread when it is on a followed board, arrived after that board's \`readThrough\`, and neither it nor
a copy of it was opened. Following a board leaves only its last day unread, and so does a board's first collection.
Copies are the same notice on different boards, posted within 30 days of each other.

${codeBlock(RECORDS.map(([name, schema]) => `type ${name} = ${typeOf({ ...toJsonSchema(schema, 'output'), title: undefined })};\n`))}
`;

export const renderApiReference = async (): Promise<string> =>
  format(page(), { ...(await resolveConfig(API_REFERENCE_FILE)), filepath: API_REFERENCE_FILE });
