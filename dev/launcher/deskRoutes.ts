import { messageOf, Refusal, type Stop } from '@hitherly/core';
import express, { type ErrorRequestHandler, type Router } from 'express';
import qrcode from 'qrcode';
import { z } from 'zod';
import { macCommand, type DeskState, type Wiring } from './contract';
import type { MacControls } from './macControls';

interface DeskParts {
  mac: MacControls;
  wiring(): Wiring;
  state(): DeskState;
  onChange(listener: () => void): Stop;
}

const droppedFile = z.object({ name: z.string(), type: z.string() });

const answerFailure: ErrorRequestHandler = (error: unknown, _request, response, next) => {
  if (error instanceof Refusal || error instanceof z.ZodError) response.status(400).type('text').send(messageOf(error));
  else next(error);
};

/** The page's way to the Mac stand-in and the mailbox. */
export function deskRoutes({ mac, wiring, state, onChange }: DeskParts): Router {
  const routes = express.Router();

  routes.use((_request, response, next) => {
    response.set('Cache-Control', 'no-store');
    next();
  });

  routes.get('/wiring', (_request, response) => response.json(wiring()));
  routes.get('/advert', (_request, response) => response.json(mac.advert()));

  routes.get('/events', (_request, response) => {
    const push = (): void => void response.write(`data: ${JSON.stringify(state())}\n\n`);
    response.type('text/event-stream').on('close', onChange(push));
    push();
  });

  routes.get('/code.png', async (_request, response) => {
    response.type('png').send(await qrcode.toBuffer(mac.codeOnScreen(), { scale: 6, margin: 3 }));
  });

  // The limit leaves it to the Mac to refuse a clip that is too large.
  routes.post('/commands', express.json({ limit: '16mb' }), async (request, response) => {
    await mac.run(macCommand.parse(request.body));
    response.sendStatus(204);
  });

  routes.post('/files', async (request, response) => {
    const { name, type } = droppedFile.parse(request.query);
    await mac.drop(name, type || null, request);
    response.sendStatus(204);
  });

  // As an attachment: shown in a tab, an HTML file would run as the page itself.
  routes.get('/downloads/:name', (request, response) => {
    const file = mac.view().downloads.find(({ name }) => name === request.params.name);
    if (file) response.download(file.uri, file.name, { dotfiles: 'allow' });
    else response.sendStatus(404);
  });

  return routes.use(answerFailure);
}
