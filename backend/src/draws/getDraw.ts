import type {CallableInput, Draw, Redraw} from '@zuckerl/contracts';
import {createNotFoundRefusal} from '../content/visibility';
import type {ServerContext} from '../core/serverContext';
import {getDrawCollection, type StoredDraw} from './drawStore';
import {readUsersById, readWinners} from './entrants';

export async function getDraw(
  context: ServerContext,
  {contestId}: CallableInput<'getDraw'>,
): Promise<Draw | null> {
  const [{docs}, winners] = await Promise.all([
    getDrawCollection(context.firestore)
      .where('contestId', '==', contestId)
      .get(),
    readWinners(context, contestId),
  ]);
  const draws = docs
    .map(document => document.data())
    .sort((first, second) => first.drawnAt.localeCompare(second.drawnAt));
  const initialDraw = draws.find(draw => !draw.reason);
  if (!initialDraw) {
    return null;
  }
  const editors = await readUsersById(
    context.auth,
    draws.flatMap(draw => draw.userId ?? []),
  );
  const describeDraw = ({
    userId,
    drawnAt,
    entryCount,
  }: StoredDraw): Omit<Redraw, 'reason'> => ({
    drawnAt,
    entryCount,
    drawnBy: (userId && editors.get(userId)?.email) ?? null,
  });
  return {
    ...describeDraw(initialDraw),
    contestId,
    winners,
    redraws: draws.flatMap(draw =>
      draw.reason ? {...describeDraw(draw), reason: draw.reason} : [],
    ),
  };
}

export async function requireDraw(
  context: ServerContext,
  contestId: string,
): Promise<Draw> {
  const draw = await getDraw(context, {contestId});
  if (!draw) {
    throw createNotFoundRefusal('draws', contestId);
  }
  return draw;
}
