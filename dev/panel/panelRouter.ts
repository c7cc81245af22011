import { sendMorningAlerts } from '@kkachi/server/alerts/morning.ts';
import { readMinVersions, setMinVersions } from '@kkachi/server/config/minVersions.ts';
import { sentAlerts } from '@kkachi/server/db/schema/alerts.ts';
import { explainFailure } from '@kkachi/server/explainFailure.ts';
import { type ErrorRequestHandler, json, Router } from 'express';
import { z } from 'zod';

import type { DevStack } from '../stack/startDevStack';
import { createCampusRoutes } from './campusRoutes';
import type { MinVersion, MorningJobResult } from './contract';

const minVersionSchema = z.object({ version: z.string() });

const sendError: ErrorRequestHandler = (error, _request, response, _next) => {
  if (error instanceof z.ZodError) response.status(400).json({ message: error.issues[0]?.message });
  else response.status(500).json({ message: explainFailure(error) });
};

/** The HTTP API behind the development panel. */
export const createPanelRouter = (stack: DevStack): Router => {
  const { context, outages } = stack;
  const { db } = context;
  const getMinVersion = async (): Promise<MinVersion> => ({ version: (await readMinVersions(db)).minVersionIos });

  return Router()
    .use(json(), createCampusRoutes(stack))
    .get('/min-version', async (_request, response) => response.json(await getMinVersion()))
    .put('/min-version', async (request, response) => {
      const { version } = minVersionSchema.parse(request.body);
      await setMinVersions(db, { ios: version, android: version });
      response.json(await getMinVersion());
    })
    .post('/morning-job', async (_request, response) => {
      const previousCount = await db.$count(sentAlerts);
      await sendMorningAlerts(context);
      response.json({ alertCount: (await db.$count(sentAlerts)) - previousCount } satisfies MorningJobResult);
    })
    .get('/outage', (request, response) => {
      // The outage lasts as long as this event stream, so closing the panel always ends it.
      const userAgent = request.get('user-agent') ?? '';
      outages.set(userAgent, true);
      response.once('close', () => outages.set(userAgent, false));
      response.type('text/event-stream').flushHeaders();
    })
    .use(sendError);
};
