import { idParamsSchema } from '@muster/domain/input/fields';
import { listSchemaOf } from '@muster/domain/input/list';
import {
  newTaskSchema,
  taskChangeSchema,
  taskQuerySchema,
  taskSchema,
} from '@muster/domain/tasks/task';
import type { App, Context } from '../../context';
import { writeOnce } from '../../http/writeOnce';
import { keepTasksInStep } from './reactions';
import { changeTask, createTask, getTask, listTasks } from './service';

export function registerTasks(app: App, context: Context): void {
  const { db } = context;
  keepTasksInStep(context);

  app.get(
    '/tasks',
    {
      schema: {
        summary: 'List the tasks that I may see, newest first',
        querystring: taskQuerySchema,
        response: { 200: listSchemaOf(taskSchema) },
      },
    },
    ({ user, query }) => listTasks(db, user, query),
  );

  app.get(
    '/tasks/:id',
    { schema: { summary: 'Read a task', params: idParamsSchema, response: { 200: taskSchema } } },
    ({ user, params }) => getTask(db, user, params.id),
  );

  app.post(
    '/tasks',
    { schema: { summary: 'Add a task', body: newTaskSchema, response: { 201: taskSchema } } },
    (request, reply) => {
      reply.code(201);
      return writeOnce(db, request, (tx) => createTask(tx, request.user, request.body));
    },
  );

  app.patch(
    '/tasks/:id',
    {
      schema: {
        summary: 'Move, reassign or edit a task',
        params: idParamsSchema,
        body: taskChangeSchema,
        response: { 200: taskSchema },
      },
    },
    (request) =>
      writeOnce(db, request, (tx) => changeTask(tx, request.user, request.params.id, request.body)),
  );
}
